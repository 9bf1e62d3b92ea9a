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
  const { t } = useTranslation('club');
  const { formatDateTime } = useFormatters();
  const editTrip = useEditRepeatedTrip(booking, startAt);
  const isRental = booking.type === 'rental';
  const isArrival = !isRental && booking.trip.scheduledArrivalAt !== null;

  return (
    <ListGroup>
      <ListRow
        icon={isArrival ? 'airplane-outline' : 'calendar-outline'}
        title={formatDateTime(startAt)}
        value={t(isArrival ? 'bookAgain.landing' : 'bookAgain.pickup')}
      />
      {isRental && (
        <ListRow
          icon="return-down-back-outline"
          title={formatDateTime(
            buildRepeatedRentalSearch(booking, startAt).returnAt,
          )}
          value={t('bookAgain.return')}
        />
      )}
      <ListRow
        icon="options-outline"
        title={t(isArrival ? 'bookAgain.editArrival' : 'bookAgain.edit')}
        onPress={editTrip}
      />
    </ListGroup>
  );
}
