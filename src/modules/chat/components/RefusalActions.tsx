import type { ErrorCode } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, showToast, Text } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { spacing } from '@/theme';

import type { MessageQueue } from '../queue/createMessageQueue';

interface RefusalActionsProps {
  messageId: string;
  refusalCode: ErrorCode;
  messageQueue: MessageQueue;
}

export function RefusalActions({
  messageId,
  refusalCode,
  messageQueue,
}: RefusalActionsProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const getErrorMessage = useErrorMessage();
  const reason =
    refusalCode === 'forbidden'
      ? t('refusedByServer')
      : getErrorMessage({ code: refusalCode, details: {} });

  function reportStorageFailure(): void {
    showToast(t('composer.errors.notStored'), 'error');
  }

  return (
    <View style={styles.refusal}>
      <Text role="alert" variant="captionMedium" color="error" align="right">
        {t('notSent', { reason })}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="plain"
          size="small"
          label={t('common:actions.delete')}
          onPress={() =>
            void messageQueue
              .deleteMessage(messageId)
              .catch(reportStorageFailure)
          }
        />
        <Button
          variant="tonal"
          size="small"
          icon="refresh"
          label={t('common:actions.retry')}
          onPress={() =>
            void messageQueue
              .retryMessage(messageId)
              .catch(reportStorageFailure)
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  refusal: { maxWidth: '82%', alignItems: 'flex-end', gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
