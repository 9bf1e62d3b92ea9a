import { createHash } from 'node:crypto';

import type { Booking, Checkout } from '@corsia/domain';

import { retryOnConflict } from '../../core/conditionalWrites';
import type { CustomerContext } from '../../core/context';
import { reconcileBooking } from '../reconcilePayment';
import {
  requireVersionedBooking,
  type VersionedBooking,
} from '../versionedBooking';
import { insertBooking } from './insertBooking';

const BOOKING_ID_LENGTH = 24;

/** A repeated request addresses the same document, so it cannot book twice. */
function getBookingId(userId: string, requestId: string): string {
  return createHash('sha256')
    .update(`${userId}:${requestId}`)
    .digest('hex')
    .slice(0, BOOKING_ID_LENGTH);
}

async function insertOrReadBooking(
  context: CustomerContext,
  checkout: Checkout,
): Promise<VersionedBooking> {
  const { database, user } = context;
  const bookingId = getBookingId(user.id, checkout.requestId);
  try {
    return await insertBooking(context, bookingId, checkout);
  } catch (error) {
    // A repeated request always fails: it finds its own unit or code taken, or its booking's id in use.
    const snapshot = await database.getReference('bookings', bookingId).get();
    if (snapshot.exists) {
      return requireVersionedBooking(snapshot);
    }
    throw error;
  }
}

export async function submitCheckout(
  context: CustomerContext,
  checkout: Checkout,
): Promise<Booking> {
  return reconcileBooking(
    context,
    await retryOnConflict(() => insertOrReadBooking(context, checkout)),
  );
}
