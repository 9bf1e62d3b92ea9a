import {
  BOOKING_STATUSES,
  DATE_PATTERN,
  formatRomeTime,
  parseRomeTime,
} from '@corsia/domain';
import { CalendarSearch } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { CalendarFilter } from '../../../components/CalendarFilter';
import { EmptyState } from '../../../components/EmptyState';
import { FilterSelect } from '../../../components/FilterSelect';
import { PageBody, Toolbar } from '../../../components/Page';
import { useLiveList } from '../../../hooks/useLiveList';
import { useNow } from '../../../hooks/useNow';
import { useUrlState } from '../../../hooks/useUrlState';
import { createFilteredQuery } from '../queries';
import { BookingsHeader } from './BookingsHeader';
import { BookingTablePanel } from './BookingTablePanel';

const typeSchema = z.enum(['all', 'rental', 'transfer', 'minibus']);
const statusSchema = z.enum(['all', ...BOOKING_STATUSES]);
const directionSchema = z.enum(['from', 'until']);
const dateSchema = z.iso.date().startsWith('2');

export function AllBookingsPage(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const [type, setType] = useUrlState('type', typeSchema, 'all');
  const [status, setStatus] = useUrlState('status', statusSchema, 'all');
  const [direction, setDirection] = useUrlState(
    'direction',
    directionSchema,
    'from',
  );
  const [date, setDate] = useUrlState(
    'date',
    dateSchema,
    formatRomeTime(nowMs, DATE_PATTERN),
  );
  const bookings = useLiveList(
    createFilteredQuery({
      type,
      status,
      direction,
      dateMs: parseRomeTime(`${date} 00:00`),
    }),
  );

  return (
    <>
      <BookingsHeader />
      <PageBody>
        <Toolbar>
          <FilterSelect
            label={t('bookings.all.type')}
            value={type}
            values={typeSchema.options}
            getLabel={value => t(`bookings.types.${value}`)}
            onChange={setType}
          />
          <FilterSelect
            label={t('common.status')}
            value={status}
            values={statusSchema.options}
            getLabel={value => t(`bookings.statuses.${value}`)}
            onChange={setStatus}
          />
          <FilterSelect
            label={t('bookings.all.direction')}
            value={direction}
            values={directionSchema.options}
            getLabel={value => t(`bookings.all.${value}`)}
            onChange={setDirection}
          />
          <CalendarFilter
            label={t('bookings.all.date')}
            date={date}
            onChange={setDate}
          />
        </Toolbar>
        <BookingTablePanel
          title={t('bookings.all.title')}
          list={bookings}
          shownEvent="pickup"
          empty={
            <EmptyState
              icon={CalendarSearch}
              title={t('bookings.all.empty.title')}
              description={t('bookings.all.empty.description')}
            />
          }
        />
      </PageBody>
    </>
  );
}
