import {
  formatPlate,
  getRideTarget,
  isRideLive,
  type TransferBooking,
} from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, showToast, Text } from '@/components';
import { useDevice } from '@/hooks/useDevice';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { MapPanel } from '../MapPanel';
import { TransferDriverRow } from '../TransferDriverRow';
import { TransferProgress } from '../TransferProgress';
import { PositionNotice } from './PositionNotice';
import { RideEta } from './RideEta';

export function RidePanel({
  booking,
}: {
  booking: TransferBooking;
}): ReactElement {
  const { id: bookingId, reference, status, trip, driver } = booking;
  const { t } = useTranslation('transfer');
  const { formatDateTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const navigation = useNavigation();
  const { share } = useDevice();
  const target = getRideTarget(booking);
  const isMeetingAtAirport =
    target === trip.pickup && target.airportCode !== null;

  function shareTrip({
    firstName,
    plate,
  }: NonNullable<TransferBooking['driver']>): void {
    share
      .shareText(
        t('ride.shareMessage', {
          pickup: trip.pickup.label,
          dropOff: trip.dropOff.label,
          time: formatDateTime(booking.pickupAt),
          firstName,
          plate: formatPlate(plate),
        }),
      )
      .catch((error: unknown) => showToast(getErrorMessage(error), 'error'));
  }

  return (
    <MapPanel>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text role="heading" aria-live="polite" variant="title">
            {t(`ride.statuses.${status}`, { firstName: driver?.firstName })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isMeetingAtAirport
              ? `${target.label} · ${t('details.arrivalsHall')}`
              : target.label}
          </Text>
        </View>
        {(status === 'en_route' || status === 'in_progress') && (
          <RideEta bookingId={bookingId} />
        )}
      </View>
      {isRideLive(booking) && <PositionNotice bookingId={bookingId} />}
      <TransferProgress booking={booking} />
      <Divider />
      {driver && <TransferDriverRow driver={driver} />}
      <View style={styles.row}>
        <Button
          variant="tonal"
          icon="chatbubble-ellipses-outline"
          label={t('ride.chat')}
          style={styles.fill}
          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'Chat', params: { bookingId, reference } },
              { pop: true },
            )
          }
        />
        {driver && booking.isActive && (
          <Button
            variant="tonal"
            icon="share-outline"
            label={t('ride.share')}
            style={styles.fill}
            onPress={() => shareTrip(driver)}
          />
        )}
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
