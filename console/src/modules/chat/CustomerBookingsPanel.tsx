import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Panel } from '../../components/Panel';
import { ListContent } from '../../components/QueryContent';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveList } from '../../hooks/useLiveList';
import { BookingStatusBadge } from '../bookings/badges';
import { getTripTitle } from '../bookings/getTripTitle';
import { createCustomerQuery } from '../bookings/queries';

const BOOKING_PAGE_SIZE = 5;

export function CustomerBookingsPanel({
  userId,
}: {
  userId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const list = useLiveList(
    createCustomerQuery('userId', userId),
    BOOKING_PAGE_SIZE,
  );

  return (
    <Panel title={t('bookings.title')}>
      <ListContent
        list={list}
        empty={<p className="panel-note">{t('chat.noBookings')}</p>}
      >
        {bookings =>
          bookings.map(booking => (
            <Link
              key={booking.id}
              className="queue-link"
              to={`/bookings/${booking.id}`}
            >
              <strong>{booking.reference}</strong>
              <BookingStatusBadge status={booking.status} />
              <span className="customer-booking-trip">
                {getTripTitle(booking)}
                <p className="caption">{formatDateTime(booking.pickupAt)}</p>
              </span>
            </Link>
          ))
        }
      </ListContent>
    </Panel>
  );
}
