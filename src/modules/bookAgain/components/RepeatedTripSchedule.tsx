import type { Booking } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import { useEditRepeatedTrip } from '../hooks/useEditRepeatedTrip';
import { buildRepeatedRentalSearch } from '../utils/repeatedTrip';

interface RepeatedTripScheduleProps {
  booking: Booking;
  startAt: number;
}

export function RepeatedTripSchedule({
  booking,
  startAt,
}: RepeatedTripScheduleProps): ReactElement {
  const { t } = useTranslation('bookAgain');
  const { formatDateTime } = useFormatters();
  const editTrip = useEditRepeatedTrip(booking, startAt);

  if (booking.type === 'rental') {
    const { returnAt } = buildRepeatedRentalSearch(booking, startAt);
    return (
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={formatDateTime(startAt)}
          value={t('rentalPickup')}
        />
        <ListRow
          icon="return-down-back-outline"
          title={formatDateTime(returnAt)}
          value={t('return')}
        />
        <ListRow icon="options-outline" title={t('edit')} onPress={editTrip} />
      </ListGroup>
    );
  }

  const isArrival = booking.trip.scheduledArrivalAt !== null;
  return (
    <ListGroup>
      <ListRow
        icon={isArrival ? 'airplane-outline' : 'calendar-outline'}
        title={formatDateTime(startAt)}
        value={t(isArrival ? 'landing' : 'pickup')}
      />
      <ListRow
        icon="options-outline"
        title={t(isArrival ? 'editArrival' : 'edit')}
        onPress={editTrip}
      />
    </ListGroup>
  );
}
