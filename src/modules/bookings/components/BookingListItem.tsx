import { type Booking, getPayableCents } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Text, VehicleImage } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { useBookingDescription } from '../hooks/useBookingDescription';
import { BookingStatusBadge } from './BookingStatusBadge';

export const BookingListItem = memo(function BookingListItem({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const { formatAmount, formatRelativeDateTime } = useFormatters();
  const { title, subtitle, artwork } = useBookingDescription(booking);
  const isCancelledOrNoShow =
    booking.status === 'cancelled' || booking.status === 'no_show';

  return (
    <Card
      padded={false}
      onPress={() =>
        navigation.navigate('BookingOverview', { bookingId: booking.id })
      }
    >
      <View style={styles.body}>
        <View style={styles.headline}>
          <View style={styles.schedule}>
            <BookingStatusBadge booking={booking} />
            <Text variant="headline">
              {formatRelativeDateTime(booking.pickupAt)}
            </Text>
          </View>
          <VehicleImage
            {...artwork}
            style={[styles.image, isCancelledOrNoShow && styles.fadedImage]}
          />
        </View>
        <Text variant="bodyMedium">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <Divider />
      <View style={styles.footer}>
        <Text variant="caption" color="textSecondary" style={styles.reference}>
          {t(`type.${booking.type}`)} · {booking.reference}
        </Text>
        <Text variant="bodyStrong" tabular>
          {formatAmount(
            isCancelledOrNoShow ? booking.feeCents : getPayableCents(booking),
          )}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { gap: spacing.xxs, padding: spacing.lg, paddingBottom: spacing.md },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  schedule: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  image: { width: '43%' },
  fadedImage: { opacity: 0.5 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  reference: { flex: 1 },
});
