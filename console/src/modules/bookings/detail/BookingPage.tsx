import type { Booking } from '@corsia/domain';
import { ChevronRight } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';

import { ActivityPanel } from '../../../components/ActivityPanel';
import { CustomerPanel } from '../../../components/CustomerPanel';
import { Notice } from '../../../components/Notice';
import { PageBody, PageHeader } from '../../../components/Page';
import { DocumentContent } from '../../../components/QueryContent';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useNow } from '../../../hooks/useNow';
import { BookingActions } from '../actions/BookingActions';
import { listAlerts } from '../alerts';
import { ALERT_TONES, BookingStatusBadge } from '../badges';
import { DocumentsPanel } from './DocumentsPanel';
import { MoneyPanel } from './MoneyPanel';
import { RentalPanel } from './RentalPanel';
import { TimelinePanel } from './TimelinePanel';
import { TransferPanel } from './TransferPanel';

function BookingView({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();

  return (
    <>
      <PageHeader
        title={booking.reference}
        breadcrumb={
          <span className="inline-group secondary">
            <Link to="/bookings">{t('bookings.title')}</Link>
            <ChevronRight />
          </span>
        }
        accessory={<BookingStatusBadge status={booking.status} />}
        actions={<BookingActions booking={booking} />}
      />
      <PageBody>
        {listAlerts(booking, nowMs).map(alert => (
          <Notice key={alert} tone={ALERT_TONES[alert]}>
            {t(`bookings.alerts.${alert}.advice`)}
          </Notice>
        ))}
        <div className="detail-columns">
          <div className="stack">
            {booking.type === 'rental' ? (
              <RentalPanel booking={booking} />
            ) : (
              <TransferPanel booking={booking} />
            )}
            <MoneyPanel booking={booking} />
            <DocumentsPanel booking={booking} />
          </div>
          <div className="stack">
            <CustomerPanel
              userId={booking.userId}
              storedContact={booking.customer}
            />
            <TimelinePanel booking={booking} />
            <ActivityPanel targetField="bookingId" targetId={booking.id} />
          </div>
        </div>
      </PageBody>
    </>
  );
}

export function BookingPage(): ReactElement {
  const { bookingId = '' } = useParams();
  const bookingQuery = useLiveDocument('bookings', bookingId);
  return (
    <DocumentContent query={bookingQuery}>
      {booking => <BookingView key={booking.id} booking={booking} />}
    </DocumentContent>
  );
}
