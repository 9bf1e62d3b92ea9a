import { type Booking, listPlannedStatuses } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, ProgressSteps, Text, VehicleImage } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { TransferDriverRow } from '@/modules/transfer/components/TransferDriverRow';
import { TransferProgress } from '@/modules/transfer/components/TransferProgress';
import { spacing } from '@/theme';

import { useBookingDescription } from '../hooks/useBookingDescription';
import { useStatusLabel } from '../hooks/useStatusLabel';
import { BookingStatusBadge } from './BookingStatusBadge';

export function BookingHeaderCard({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatRelativeDay, formatTime } = useFormatters();
  const { subtitle, artwork } = useBookingDescription(booking);
  const getStatusLabel = useStatusLabel(booking);
  const plannedStatuses = listPlannedStatuses(booking);
  const stepIndex = plannedStatuses.indexOf(booking.status);

  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        <View style={styles.schedule}>
          <BookingStatusBadge booking={booking} />
          <Text variant="title">{`${formatRelativeDay(booking.pickupAt)}\n${formatTime(booking.pickupAt)}`}</Text>
        </View>
        <VehicleImage {...artwork} style={styles.image} />
      </View>
      <Text variant="bodyMedium">
        {booking.type === 'rental'
          ? t('detail.vehicle', { model: booking.vehicle.model })
          : subtitle}
      </Text>
      {stepIndex >= 0 && booking.type === 'rental' && (
        <ProgressSteps
          steps={plannedStatuses.map(getStatusLabel)}
          currentIndex={stepIndex}
        />
      )}
      {stepIndex >= 0 && booking.type !== 'rental' && (
        <TransferProgress booking={booking} />
      )}
      {booking.type !== 'rental' && booking.driver && (
        <>
          <Divider />
          <TransferDriverRow driver={booking.driver} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  schedule: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  image: { width: '52%' },
});
