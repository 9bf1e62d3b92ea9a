import { parseRomeTime } from '@corsia/domain';

import { buildTransferBooking } from '../../factories/booking';
import { buildQuote, buildTransferSearch } from '../../factories/transfer';

export const LANDING_AT = parseRomeTime('2027-01-11 23:50');

export function saveFlightBooking(
  backend,
  overrides = {},
  searchOverrides = {},
) {
  const search = buildTransferSearch({
    isAirportTransfer: true,
    flightNumber: 'AZ611',
    scheduledAt: LANDING_AT,
    ...searchOverrides,
  });
  const { trip, pickupAt } = buildQuote({ search });
  return backend.saveDocument(
    'bookings',
    buildTransferBooking({ trip, pickupAt, ...overrides }),
  );
}

export function recordStatus(backend, input) {
  return backend.callAsAgent('recordFlightStatus', {
    bookingId: 'booking-1',
    ...input,
  });
}
