import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { createThemedStyles, radii, spacing } from '@/theme';

import type { AttachedBooking } from '../queue/queuedMessage';
import type { ThreadMessage } from '../threadRows';
import { MessagePhoto } from './MessagePhoto';

export const BUBBLE_TAIL_RADIUS = 6;

interface BookingLinkProps {
  booking: AttachedBooking;
  isQueued: boolean;
}

function BookingLink({ booking, isQueued }: BookingLinkProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  const label = t('bookingLabel', { reference: booking.reference });

  return (
    <Touchable
      aria-label={label}
      hitSlop={spacing.sm}
      onPress={() =>
        navigation.navigate('BookingOverview', { bookingId: booking.bookingId })
      }
      style={[styles.bookingLink, isQueued && styles.queuedBookingLink]}
    >
      <Icon name="car-sport" size={15} color="onPrimary" />
      <Text
        variant="captionMedium"
        color="onPrimary"
        style={styles.bookingLabel}
      >
        {label}
      </Text>
      <Icon name="chevron-forward" size={14} color="onPrimary" />
    </Touchable>
  );
}

export function MessageBubble({
  message,
}: {
  message: ThreadMessage;
}): ReactElement {
  const styles = useStyles();
  const { body, booking, isOwn, photo, state } = message;
  const isQueued = isOwn && state === 'queued';

  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.agent,
        isQueued && styles.queued,
        photo && styles.withPhoto,
      ]}
    >
      {booking && <BookingLink booking={booking} isQueued={isQueued} />}
      {photo && <MessagePhoto source={photo} />}
      {body !== '' && (
        <Text
          selectable
          color={isOwn ? 'onPrimary' : 'text'}
          style={styles.body}
        >
          {body}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: { maxWidth: '82%', padding: spacing.xs, borderRadius: radii.card },
  own: {
    borderBottomRightRadius: BUBBLE_TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  agent: {
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: BUBBLE_TAIL_RADIUS,
    backgroundColor: colors.surface,
  },
  queued: { backgroundColor: colors.primaryMuted },
  withPhoto: { width: 232 },
  body: { paddingHorizontal: 10, paddingVertical: 6 },
  bookingLink: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    margin: 6,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.inverseOverlay,
  },
  // The overlay on the muted bubble would leave the label a contrast below 4.5.
  queuedBookingLink: { backgroundColor: colors.primary },
  bookingLabel: { flexGrow: 1, flexShrink: 1 },
}));
