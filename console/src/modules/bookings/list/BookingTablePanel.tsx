import {
  type Booking,
  formatFullName,
  formatPhoneNumber,
  getPayableCents,
} from '@corsia/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import {
  type Column,
  DataTable,
  TwoLineText,
} from '../../../components/DataTable';
import { Panel } from '../../../components/Panel';
import { ListContent } from '../../../components/QueryContent';
import { useFormatters } from '../../../hooks/useFormatters';
import type { LiveList } from '../../../hooks/useLiveList';
import { useNow } from '../../../hooks/useNow';
import { listAlerts } from '../alerts';
import { AlertBadge, BookingStatusBadge } from '../badges';
import { getTripTitle } from '../getTripTitle';

interface BookingTablePanelProps {
  title: string;
  list: LiveList<Booking>;
  empty: ReactNode;
  /** `next` shows the return of a rental that is under way, and otherwise the pickup. */
  shownEvent: 'pickup' | 'return' | 'next';
}

export function BookingTablePanel({
  title,
  list,
  empty,
  shownEvent,
}: BookingTablePanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatTime } = useFormatters();
  const nowMs = useNow();

  function describeEvent(booking: Booking): {
    eventAt: number;
    details: string;
  } {
    if (booking.type !== 'rental') {
      const parts = [
        t(`common.vehicleClasses.${booking.vehicleClass}`),
        booking.trip.flightNumber,
        booking.driver?.firstName,
      ];
      return {
        eventAt: booking.pickupAt,
        details: parts.filter(Boolean).join(' · '),
      };
    }
    const isReturn =
      shownEvent === 'return' ||
      (shownEvent === 'next' && booking.status === 'in_progress');
    return isReturn
      ? {
          eventAt: booking.returnAt,
          details: t('bookings.list.returnAt', {
            branch: booking.returnBranch.name,
          }),
        }
      : {
          eventAt: booking.pickupAt,
          details: t('bookings.list.pickupAt', {
            branch: booking.pickupBranch.name,
          }),
        };
  }

  const columns: Column<Booking>[] = [
    {
      header: t('bookings.list.time'),
      width: 112,
      renderCell: booking => {
        const { eventAt } = describeEvent(booking);
        return (
          <TwoLineText
            primary={<strong className="numeric">{formatTime(eventAt)}</strong>}
            secondary={formatDate(eventAt)}
          />
        );
      },
    },
    {
      header: t('bookings.list.reference'),
      width: 104,
      renderCell: ({ id, reference, type }) => (
        <TwoLineText
          primary={
            <Link className="row-link" to={`/bookings/${id}`}>
              {reference}
            </Link>
          }
          secondary={t(`bookings.types.${type}`)}
        />
      ),
    },
    {
      header: t('bookings.list.trip'),
      renderCell: booking => (
        <TwoLineText
          primary={getTripTitle(booking)}
          secondary={describeEvent(booking).details}
        />
      ),
    },
    {
      header: t('common.customer.title'),
      width: '17%',
      renderCell: ({ customer }) => (
        <TwoLineText
          primary={formatFullName(customer)}
          secondary={formatPhoneNumber(customer.phone)}
        />
      ),
    },
    {
      header: t('common.status'),
      width: '25%',
      renderCell: booking => (
        <span className="inline-group">
          <BookingStatusBadge status={booking.status} />
          {listAlerts(booking, nowMs).map(alert => (
            <AlertBadge key={alert} alert={alert} />
          ))}
        </span>
      ),
    },
    {
      header: t('common.amount'),
      width: 104,
      isEndAligned: true,
      renderCell: booking => formatAmount(getPayableCents(booking)),
    },
  ];

  return (
    <Panel title={title}>
      <ListContent list={list} empty={empty}>
        {bookings => (
          <DataTable label={title} columns={columns} rows={bookings} />
        )}
      </ListContent>
    </Panel>
  );
}
