import { isDeepStrictEqual } from 'node:util';

import { ApiError, type Booking } from '@corsia/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { prepareClubWrites } from '../club/prepareClubWrites';
import type { ServerContext } from '../core/context';
import { type Database, requireData } from '../core/database';
import { type PendingWrite, prepareUpdate } from './pendingWrite';
import { prepareInventoryWrites } from './prepareInventoryWrites';
import { deriveBooking } from './state/deriveBooking';

export function assertRevision(
  booking: Booking,
  expectedRevision: number,
): void {
  if (booking.revision !== expectedRevision) {
    throw new ApiError(
      'booking_changed',
      `expectedRevision is ${expectedRevision}, but booking ${booking.id} is at ${booking.revision}`,
    );
  }
}

/** Another customer's booking is reported as missing, so that its existence is not revealed. */
export function assertOwner(booking: Booking, userId: string): void {
  if (booking.userId !== userId) {
    throw new ApiError(
      'not_found',
      `document bookings/${booking.id} does not exist`,
    );
  }
}

/** Scheduling a retry changes nothing that an agent decides on, so it keeps the revision. */
function needsNewRevision(previous: Booking, current: Booking): boolean {
  return !isDeepStrictEqual(previous, {
    ...current,
    nextReconciliationAt: previous.nextReconciliationAt,
    paymentFailureCount: previous.paymentFailureCount,
  });
}

async function prepareQuoteRelease(
  database: Database,
  transaction: Transaction,
  previous: Booking,
  current: Booking,
): Promise<PendingWrite[]> {
  if (
    current.type === 'rental' ||
    current.isCancelledForFree === previous.isCancelledForFree
  ) {
    return [];
  }
  return prepareUpdate(
    transaction,
    database.getReference('quotes', current.quoteId),
    () => ({ bookingId: null }),
  );
}

/**
 * Applies `change` in a transaction, together with its effects on inventory, points, codes and the
 * quote. Those effects read documents, so a `change` that writes must not end a booking, hand over
 * a rental or move money.
 */
export function changeBooking(
  context: ServerContext,
  bookingId: string,
  change: (
    booking: Booking,
    transaction: Transaction,
  ) => Booking | Promise<Booking>,
): Promise<Booking> {
  const { clock, database } = context;
  const reference = database.getReference('bookings', bookingId);

  return database.runTransaction(async transaction => {
    const previous = requireData(await transaction.get(reference));
    const changed = await change(previous, transaction);
    const current = deriveBooking(changed, clock.getNowMs());
    if (isDeepStrictEqual(previous, current)) {
      return previous;
    }

    const writes = await Promise.all([
      prepareInventoryWrites(database, transaction, previous, current),
      prepareClubWrites(context, transaction, previous, current),
      prepareQuoteRelease(database, transaction, previous, current),
    ]);
    writes.flat().forEach(write => write());

    const revised = needsNewRevision(previous, current)
      ? { ...current, revision: previous.revision + 1 }
      : current;
    transaction.set(reference, revised);
    return revised;
  });
}
