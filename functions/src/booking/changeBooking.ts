import { isDeepStrictEqual } from 'node:util';

import { ApiError, type Booking } from '@corsia/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { addClubWrites } from '../club/addClubWrites';
import {
  commitBatch,
  isWriteConflict,
  retryOnConflict,
  updateIfPresent,
} from '../core/conditionalWrites';
import type { ServerContext } from '../core/context';
import { type Database, encodeChanges } from '../core/database';
import { addInventoryWrites } from './addInventoryWrites';
import { deriveBooking } from './state/deriveBooking';
import {
  requireVersionedBooking,
  type VersionedBooking,
} from './versionedBooking';

/** Runs again after a conflict. What it adds to `batch` is committed with the booking. */
type BookingTransform = (
  booking: Booking,
  batch: WriteBatch,
) => Booking | Promise<Booking>;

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

/** Includes `revision` even when it is unchanged, so that every commit checks the booking's version. */
function pickChangedFields(previous: Booking, current: Booking): object {
  const changedEntries = Object.entries(current).filter(
    ([field, value]) =>
      !isDeepStrictEqual(value, previous[field as keyof Booking]),
  );
  return { ...Object.fromEntries(changedEntries), revision: current.revision };
}

async function addQuoteRelease(
  database: Database,
  batch: WriteBatch,
  previous: Booking,
  current: Booking,
): Promise<void> {
  if (
    current.type !== 'rental' &&
    current.isCancelledForFree !== previous.isCancelledForFree
  ) {
    await updateIfPresent(
      batch,
      database.getReference('quotes', current.quoteId),
      () => ({ bookingId: null }),
    );
  }
}

async function commitChange(
  context: ServerContext,
  { booking: previous, updateTime }: VersionedBooking,
  change: BookingTransform,
): Promise<VersionedBooking> {
  const { clock, database } = context;
  const batch = database.firestore.batch();
  const changed = await change(previous, batch);
  const current = deriveBooking(changed, clock.getNowMs());

  await Promise.all([
    addInventoryWrites(database, batch, previous, current),
    addClubWrites(context, batch, previous, current),
    addQuoteRelease(database, batch, previous, current),
  ]);

  const revised = needsNewRevision(previous, current)
    ? { ...current, revision: previous.revision + 1 }
    : current;
  batch.update(
    database.getReference('bookings', previous.id),
    encodeChanges(pickChangedFields(previous, revised)),
    { lastUpdateTime: updateTime },
  );
  return { booking: revised, updateTime: await commitBatch(batch) };
}

/** Applies `change` to the latest booking, atomically with its effects on inventory, points, codes and the quote. */
export function changeBooking(
  context: ServerContext,
  bookingId: string,
  change: BookingTransform,
): Promise<VersionedBooking> {
  const reference = context.database.getReference('bookings', bookingId);
  return retryOnConflict(async () =>
    commitChange(
      context,
      requireVersionedBooking(await reference.get()),
      change,
    ),
  );
}

/** `changeBooking` without its read, while `known` is the latest version. `change` must not refuse, because `known` can be outdated. */
export async function changeKnownBooking(
  context: ServerContext,
  known: VersionedBooking,
  change: BookingTransform,
): Promise<VersionedBooking> {
  try {
    return await commitChange(context, known, change);
  } catch (error) {
    if (isWriteConflict(error)) {
      return changeBooking(context, known.booking.id, change);
    }
    throw error;
  }
}
