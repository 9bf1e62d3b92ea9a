import {
  canChangeTransferTime,
  findTrackedFlight,
  isRideLive,
  type TransferBooking,
} from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, RouteStops } from '@/components';
import { useServerClock } from '@/hooks/useServerClock';

import { useRouteSummary } from '../hooks/useRouteSummary';
import { FlightCard } from './booking/FlightCard';
import { TripFields } from './booking/TripFields';

/** The part of Booking detail that only a transfer has. */
export function TransferDetails({
  booking,
}: {
  booking: TransferBooking;
}): ReactElement {
  const { id: bookingId, trip } = booking;
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const clock = useServerClock();
  const routeSummary = useRouteSummary(trip);
  const trackedFlight = findTrackedFlight(booking);

  return (
    <>
      {isRideLive(booking) && (
        <Button
          icon="navigate"
          label={t('details.followRide')}
          onPress={() => navigation.navigate('LiveRide', { bookingId })}
        />
      )}
      {trackedFlight && (
        <FlightCard booking={booking} trackedFlight={trackedFlight} />
      )}
      {booking.isFlightCancelled &&
        canChangeTransferTime(booking, clock.getNowMs()) && (
          <Button
            icon="airplane-outline"
            label={t('timeChange.flightTitle')}
            onPress={() =>
              navigation.navigate('TransferTimeChange', { bookingId })
            }
          />
        )}
      <Card>
        <RouteStops
          origin={{
            title: trip.pickup.label,
            subtitle: trip.pickup.airportCode
              ? t('details.arrivalsHall')
              : undefined,
          }}
          destination={{ title: trip.dropOff.label, subtitle: routeSummary }}
        />
      </Card>
      <TripFields booking={booking} />
    </>
  );
}
