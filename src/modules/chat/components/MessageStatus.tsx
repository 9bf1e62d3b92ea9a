import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import type { ThreadMessage } from '../threadRows';

const STATE_ICONS: Record<ThreadMessage['state'], IconName> = {
  queued: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
};

/** The time of a message, and for the customer's own also its state. */
export function MessageStatus({
  message,
}: {
  message: ThreadMessage;
}): ReactElement {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormatters();
  const { isOwn, sentAt, state } = message;
  const label = [
    sentAt !== null && formatTime(sentAt),
    isOwn && t(`states.${state}`),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.status}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {isOwn && (
        <Icon
          name={STATE_ICONS[state]}
          size={14}
          color={state === 'read' ? 'primary' : 'textSecondary'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
});
