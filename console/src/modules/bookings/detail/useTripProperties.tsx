import type { TransferTrip } from '@corsia/domain';
import { useTranslation } from 'react-i18next';

import type { Property } from '../../../components/Panel';
import { useFormatters } from '../../../hooks/useFormatters';

/** What a transfer booking and a group request both say about their trip. */
export function useTripProperties({
  trip,
  pickupAt,
}: {
  trip: TransferTrip;
  pickupAt: number;
}): Property[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return [
    {
      label: t('bookings.trip.pickup'),
      value: (
        <>
          <strong>{formatDateTime(pickupAt)}</strong> · {trip.pickup.label}
        </>
      ),
    },
    { label: t('bookings.trip.dropOff'), value: trip.dropOff.label },
    {
      label: t('bookings.trip.distance'),
      value: `${trip.distanceKm} km · ${trip.durationMin} min`,
    },
    {
      label: t('bookings.trip.party'),
      value: `${t('bookings.trip.passengers', { count: trip.passengers })} · ${t('bookings.trip.bags', { count: trip.luggage })}`,
    },
    { label: t('bookings.trip.event'), value: trip.eventName },
  ];
}
