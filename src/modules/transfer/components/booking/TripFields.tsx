import {
  canChangeTransferTime,
  formatFullName,
  formatPhoneNumber,
  getIncludedWaitingMinutes,
  MINUTE_MS,
  type TransferBooking,
} from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, showToast } from '@/components';
import { useDevice } from '@/hooks/useDevice';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { usePartySummary } from '../../hooks/usePartySummary';

export function TripFields({
  booking,
}: {
  booking: TransferBooking;
}): ReactElement {
  const { trip, isActive, passengerName, driverNote } = booking;
  const { t } = useTranslation('transfer');
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const { externalApps } = useDevice();
  const nowMs = useNow(MINUTE_MS);
  const partySummary = usePartySummary(trip);

  function callOperator(): void {
    externalApps
      .openDialer(trip.operatorPhone)
      .catch(() => showToast(t('details.callFailed'), 'error'));
  }

  return (
    <ListGroup>
      <ListRow
        icon="people-outline"
        title={partySummary}
        subtitle={trip.eventName ?? undefined}
      />
      {trip.flightNumber && !trip.flightId && (
        <ListRow
          icon="airplane-outline"
          title={t('details.departingFlight', {
            flightNumber: trip.flightNumber,
          })}
        />
      )}
      {isActive && (
        <ListRow
          icon="location-outline"
          title={t(
            trip.pickup.airportCode
              ? 'details.airportMeeting'
              : 'details.streetMeeting',
            {
              name: passengerName ?? formatFullName(booking.customer),
            },
          )}
          subtitle={t('details.waiting', {
            minuteCount: getIncludedWaitingMinutes(trip),
          })}
        />
      )}
      {driverNote && (
        <ListRow
          icon="create-outline"
          title={t('details.driverNote')}
          subtitle={driverNote}
        />
      )}
      {canChangeTransferTime(booking, nowMs) && !booking.isFlightCancelled && (
        <ListRow
          icon="time-outline"
          title={t('timeChange.title')}
          subtitle={t('details.freeUntil', {
            deadline: formatDateTime(booking.freeCancellationEndsAt),
          })}
          onPress={() =>
            navigation.navigate('TransferTimeChange', { bookingId: booking.id })
          }
        />
      )}
      {isActive && (
        <ListRow
          icon="call-outline"
          title={t('details.urgentHelp')}
          subtitle={formatPhoneNumber(trip.operatorPhone)}
          onPress={callOperator}
        />
      )}
    </ListGroup>
  );
}
