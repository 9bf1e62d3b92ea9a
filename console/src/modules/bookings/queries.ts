import {
  addRomeCalendarUnits,
  type Booking,
  type BookingStatus,
  emailSchema,
  normalizePhoneNumber,
  setRomeTimeOfDay,
} from '@corsia/domain';

import type { Filter, ListQuery } from '../../services/firestore.service';

export type BookingQuery = ListQuery<'bookings'>;

const REFERENCE_PATTERN = /^[A-Z0-9]{6}$/;

export function getDayStartMs(epochMs: number, dayOffset = 0): number {
  return addRomeCalendarUnits(
    setRomeTimeOfDay(epochMs, '00:00'),
    dayOffset,
    'day',
  );
}

/** The bookings whose `field` falls on the Rome date of `epochMs`. */
export function createDayQuery(
  field: 'pickupAt' | 'returnAt',
  epochMs: number,
): BookingQuery {
  return {
    collection: 'bookings',
    filters: [
      [field, '>=', new Date(getDayStartMs(epochMs))],
      [field, '<', new Date(getDayStartMs(epochMs, 1))],
    ],
    order: [[field, 'asc']],
  };
}

export interface BookingFilters {
  type: Booking['type'] | 'all';
  status: BookingStatus | 'all';
  /** Whether the list runs forwards or backwards from the Rome date of `dateMs`, which it includes. */
  direction: 'from' | 'until';
  dateMs: number;
}

export function createFilteredQuery({
  type,
  status,
  direction,
  dateMs,
}: BookingFilters): BookingQuery {
  const equalityFilters = Object.entries({ status, type })
    .filter(([, value]) => value !== 'all')
    .map(([field, value]): Filter => [field, '==', value]);
  const dateFilter: Filter =
    direction === 'from'
      ? ['pickupAt', '>=', new Date(getDayStartMs(dateMs))]
      : ['pickupAt', '<', new Date(getDayStartMs(dateMs, 1))];
  return {
    collection: 'bookings',
    filters: [...equalityFilters, dateFilter],
    order: [['pickupAt', direction === 'from' ? 'asc' : 'desc']],
  };
}

export function createCustomerQuery(
  field: 'userId' | 'customer.email' | 'customer.phone',
  value: string,
): BookingQuery {
  return {
    collection: 'bookings',
    filters: [[field, '==', value]],
    order: [['pickupAt', 'desc']],
  };
}

/** `null` when `text` is not a whole reference, email address or phone number. */
export function createSearchQuery(text: string): BookingQuery | null {
  const email = emailSchema.safeParse(text).data;
  if (email) {
    return createCustomerQuery('customer.email', email);
  }
  const reference = text.replace(/[\s#.-]/g, '').toUpperCase();
  if (REFERENCE_PATTERN.test(reference)) {
    return {
      collection: 'bookings',
      filters: [['reference', '==', reference]],
    };
  }
  const phoneNumber = normalizePhoneNumber(text);
  return phoneNumber
    ? createCustomerQuery('customer.phone', phoneNumber)
    : null;
}
