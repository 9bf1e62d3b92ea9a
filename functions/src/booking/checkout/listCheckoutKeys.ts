import { type Checkout, getInventoryId, type User } from '@corsia/domain';

import type { DocumentKey } from '../../core/prefetchDocuments';

function listTripKeys(trip: Checkout['trip']): DocumentKey[] {
  if (trip.type === 'transfer') {
    return [['quotes', trip.quoteId]];
  }
  const { search, vehicleId, extraIds } = trip;
  return [
    ['inventory', getInventoryId(search.pickupBranchId, vehicleId)],
    ['vehicles', vehicleId],
    ['branches', search.pickupBranchId],
    ['branches', search.returnBranchId],
    ...extraIds.map((extraId): DocumentKey => ['extras', extraId]),
  ];
}

/** The documents that a checkout reads by id. One that is missing here only costs a round trip. */
export function listCheckoutKeys(
  { id: userId, pendingBookingIds = [] }: User,
  { trip, payment }: Checkout,
): DocumentKey[] {
  const cardKeys: DocumentKey[] =
    payment.kind === 'saved_card' ? [['savedCards', payment.savedCardId]] : [];
  return [
    ['users', userId],
    ...pendingBookingIds.map((id): DocumentKey => ['bookings', id]),
    ...listTripKeys(trip),
    ...cardKeys,
  ];
}
