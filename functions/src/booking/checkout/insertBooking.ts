import {
  ApiError,
  type Booking,
  type Checkout,
  MAX_PENDING_BOOKING_COUNT,
} from '@corsia/domain';

import { assertProfileComplete } from '../../account/customerContact';
import { readDiscountCode } from '../../club/discountCodes';
import { commitBatch, updateIfUnchanged } from '../../core/conditionalWrites';
import type { CustomerContext } from '../../core/context';
import { requireData } from '../../core/database';
import { prefetchDocuments } from '../../core/prefetchDocuments';
import { generateReadableCode } from '../../core/signing';
import { deriveBooking } from '../state/deriveBooking';
import {
  createCustomerOrigin,
  startPaymentAttempt,
} from '../state/transitions';
import type { VersionedBooking } from '../versionedBooking';
import { calculateExpectedDiscount, claimDiscount } from './checkoutDiscount';
import type { CheckoutScope } from './checkoutScope';
import { claimQuote } from './claimQuote';
import { createPendingBooking } from './createPendingBooking';
import { listCheckoutKeys } from './listCheckoutKeys';
import { readPaymentSource } from './paymentSource';
import { reserveRental } from './reserveRental';

const REFERENCE_LENGTH = 6;

/** Returns the customer's `pendingBookingIds` after this checkout, or refuses it at the limit. */
async function extendPendingBookingIds({
  database,
  user,
  bookingId,
}: CheckoutScope): Promise<string[]> {
  const snapshots = await Promise.all(
    (user.pendingBookingIds ?? []).map(id =>
      database.readDocument('bookings', id),
    ),
  );
  const stillPendingIds = snapshots
    .filter(snapshot => snapshot.get('status') === 'pending_payment')
    .map(snapshot => snapshot.id);
  if (stillPendingIds.length >= MAX_PENDING_BOOKING_COUNT) {
    throw new ApiError(
      'too_many_pending_bookings',
      `user ${user.id} has ${MAX_PENDING_BOOKING_COUNT} bookings in pending_payment`,
      { limit: MAX_PENDING_BOOKING_COUNT },
    );
  }
  return [...stillPendingIds, bookingId];
}

/** A reference that is already in use fails the commit, and the next attempt generates another. */
function reserveReference({ database, batch, nowMs }: CheckoutScope): string {
  const id = generateReadableCode(REFERENCE_LENGTH);
  batch.create(database.getReference('bookingReferences', id), {
    id,
    createdAt: nowMs,
  });
  return id;
}

async function buildBooking(
  scope: CheckoutScope,
  checkout: Checkout,
): Promise<Booking> {
  const { database, user, nowMs } = scope;
  const { trip, payment, language, requestId } = checkout;

  const [tripFields, source, discountCode] = await Promise.all([
    trip.type === 'rental'
      ? reserveRental(scope, trip)
      : claimQuote(scope, trip),
    readPaymentSource(database, user, trip.type, payment),
    checkout.discountCode
      ? readDiscountCode(database, user, checkout.discountCode)
      : null,
  ]);
  const { discountCents, pointsRedeemed } = calculateExpectedDiscount(
    scope,
    checkout,
    tripFields.totalCents,
    discountCode,
  );
  const pendingBooking = createPendingBooking(scope, tripFields, {
    reference: reserveReference(scope),
    requestId,
    language,
    discountCents,
    discountCode,
    pointsRedeemed,
  });
  return deriveBooking(
    startPaymentAttempt(pendingBooking, source, createCustomerOrigin(nowMs)),
    nowMs,
  );
}

/** One attempt to commit the booking with all that it takes. Rejects with a refusal or a write conflict. */
export async function insertBooking(
  context: CustomerContext,
  bookingId: string,
  checkout: Checkout,
): Promise<VersionedBooking> {
  const database = await prefetchDocuments(
    context.database,
    listCheckoutKeys(context.user, checkout),
  );
  const userSnapshot = await database.readDocument('users', context.user.id);
  const user = requireData(userSnapshot);
  assertProfileComplete(user);

  const batch = database.firestore.batch();
  const nowMs = context.clock.getNowMs();
  const scope = { database, batch, user, bookingId, nowMs };
  const pendingBookingIds = await extendPendingBookingIds(scope);
  const booking = await buildBooking(scope, checkout);

  // Only one of a customer's parallel checkouts passes this precondition, so points, codes and the limit stay exact.
  updateIfUnchanged(batch, userSnapshot, {
    ...claimDiscount(scope, booking),
    pendingBookingIds,
  });
  batch.create(database.getReference('bookings', bookingId), booking);
  return { booking, updateTime: await commitBatch(batch) };
}
