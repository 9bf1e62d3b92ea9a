import {
  findTrackedFlight,
  type FlightState,
  type TrackedFlight,
  type TransferBooking,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type Tone } from '../../../components/Badge';
import { Panel, PropertyList } from '../../../components/Panel';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { DriverAccessButton } from './DriverAccessButton';
import { useTripProperties } from './useTripProperties';

const FLIGHT_TONES: Record<FlightState, Tone> = {
  scheduled: 'neutral',
  delayed: 'warning',
  landed: 'success',
  cancelled: 'error',
};

function FlightSummary({
  trackedFlight,
}: {
  trackedFlight: TrackedFlight;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { data: flight } = useLiveDocument('flights', trackedFlight.id);
  const parts = [
    trackedFlight.flightNumber,
    t('bookings.flight.scheduled', {
      time: formatTime(
        flight?.scheduledArr ?? trackedFlight.scheduledArrivalAt,
      ),
    }),
    flight?.estimatedArr &&
      t('bookings.flight.estimated', { time: formatTime(flight.estimatedArr) }),
    flight?.terminal &&
      t('bookings.flight.terminal', { terminal: flight.terminal }),
  ];

  return (
    <span className="inline-group">
      {parts.filter(Boolean).join(' · ')}
      {flight && (
        <Badge tone={FLIGHT_TONES[flight.status]}>
          {t(`bookings.flight.statuses.${flight.status}`)}
        </Badge>
      )}
    </span>
  );
}

export function TransferPanel({
  booking,
}: {
  booking: TransferBooking;
}): ReactElement {
  const { t } = useTranslation();
  const tripProperties = useTripProperties(booking);
  const trackedFlight = findTrackedFlight(booking);
  const { driver } = booking;

  return (
    <Panel
      title={t(`bookings.types.${booking.type}`)}
      accessory={
        driver &&
        booking.isActive && <DriverAccessButton bookingId={booking.id} />
      }
    >
      <PropertyList
        properties={[
          ...tripProperties,
          {
            label: t('bookings.trip.vehicle'),
            value: t(`common.vehicleClasses.${booking.vehicleClass}`),
          },
          {
            label: t('bookings.trip.flight'),
            value: trackedFlight ? (
              <FlightSummary trackedFlight={trackedFlight} />
            ) : (
              booking.trip.flightNumber
            ),
          },
          {
            label: t('bookings.trip.driver'),
            value: driver && `${driver.firstName} · ${driver.plate}`,
          },
          {
            label: t('bookings.trip.passengerName'),
            value: booking.passengerName,
          },
          { label: t('bookings.trip.driverNote'), value: booking.driverNote },
        ]}
      />
    </Panel>
  );
}
