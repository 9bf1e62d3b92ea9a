import { createHash } from 'node:crypto';

import {
  ApiError,
  type Booking,
  calculateDiscount,
  type Checkout,
  type Discount,
  type DiscountCode,
  isProfileComplete,
  MAX_PENDING_BOOKING_COUNT,
  type User,
} from '@corsia/domain';

import { addPoints } from '../../club/addPoints';
import { claimDiscountCode, readDiscountCode } from '../../club/discountCodes';
import type { CustomerContext } from '../../core/context';
import {
  encodeChanges,
  readDocumentPair,
  requireData,
} from '../../core/database';
import { generateUnusedCode } from '../../core/generateUnusedCode';
import { reconcileBooking } from '../reconcilePayment';
import { deriveBooking } from '../state/deriveBooking';
import {
  createCustomerOrigin,
  startPaymentAttempt,
} from '../state/transitions';
import { createPendingBooking } from './createPendingBooking';
import { readPaymentSource } from './paymentSource';
import type { CheckoutScope } from './preparedTrip';
import { prepareRental } from './prepareRental';
import { prepareTransfer } from './prepareTransfer';

const BOOKING_ID_LENGTH = 24;
const REFERENCE_LENGTH = 6;

/** A repeated request addresses the same document, so it cannot book twice. */
function getBookingId(userId: string, requestId: string): string {
  return createHash('sha256')
    .update(`${userId}:${requestId}`)
    .digest('hex')
    .slice(0, BOOKING_ID_LENGTH);
}

async function assertBelowPendingLimit({
  database,
  user,
}: CheckoutScope): Promise<void> {
  const pendingBookings = await database
    .getCollection('bookings')
    .where('userId', '==', user.id)
    .where('status', '==', 'pending_payment')
    .select()
    .limit(MAX_PENDING_BOOKING_COUNT)
    .get();
  if (pendingBookings.size >= MAX_PENDING_BOOKING_COUNT) {
    throw new ApiError(
      'too_many_pending_bookings',
      `user ${user.id} has ${MAX_PENDING_BOOKING_COUNT} bookings in pending_payment`,
      { limit: MAX_PENDING_BOOKING_COUNT },
    );
  }
}

function calculateExpectedDiscount(
  { user }: CheckoutScope,
  { shouldRedeemPoints, expectedPayableCents }: Checkout,
  totalCents: number,
  discountCode: DiscountCode | null,
): Discount {
  const discount = calculateDiscount({
    totalCents,
    codeValueCents: discountCode?.valueCents ?? 0,
    availablePoints: shouldRedeemPoints ? user.pointsBalance : 0,
  });
  const { payableCents } = discount;
  if (payableCents !== expectedPayableCents) {
    throw new ApiError(
      'price_changed',
      `expectedPayableCents is ${expectedPayableCents}, but ${payableCents} is payable`,
      { totalCents, payableCents },
    );
  }
  return discount;
}

function claimDiscount(
  { database, transaction, user, bookingId, nowMs }: CheckoutScope,
  { discountCode, pointsRedeemed, reference }: Booking,
): void {
  if (discountCode) {
    claimDiscountCode(database, transaction, discountCode, {
      userId: user.id,
      bookingId,
    });
  }
  if (pointsRedeemed > 0) {
    addPoints(database, transaction, user, {
      delta: -pointsRedeemed,
      reason: 'redeem',
      affectsTier: false,
      bookingId,
      bookingReference: reference,
      createdAt: nowMs,
    });
  }
}

async function insertBooking(
  scope: CheckoutScope,
  checkout: Checkout,
): Promise<Booking> {
  const { database, transaction, user, bookingId, nowMs } = scope;
  const { trip, payment, language, requestId } = checkout;
  if (!isProfileComplete(user)) {
    throw new ApiError(
      'profile_incomplete',
      `user ${user.id} has no name or phone`,
    );
  }

  const [preparedTrip, source, discountCode, reference] = await Promise.all([
    trip.type === 'rental'
      ? prepareRental(scope, trip)
      : prepareTransfer(scope, trip),
    readPaymentSource(database, user, trip.type, payment),
    checkout.discountCode
      ? readDiscountCode(database, user, checkout.discountCode)
      : null,
    generateUnusedCode(
      database.getCollection('bookings'),
      'reference',
      REFERENCE_LENGTH,
    ),
    assertBelowPendingLimit(scope),
  ]);
  const { discountCents, pointsRedeemed } = calculateExpectedDiscount(
    scope,
    checkout,
    preparedTrip.fields.totalCents,
    discountCode,
  );
  const pendingBooking = createPendingBooking(scope, preparedTrip.fields, {
    reference,
    requestId,
    language,
    discountCents,
    discountCode,
    pointsRedeemed,
  });
  const booking = deriveBooking(
    startPaymentAttempt(pendingBooking, source, createCustomerOrigin(nowMs)),
    nowMs,
  );

  // This write serializes one customer's checkouts, so the queries above need no range locks.
  transaction.update(
    database.getReference('users', user.id),
    encodeChanges<User>({ lastCheckoutAt: nowMs }),
  );
  preparedTrip.reserve();
  claimDiscount(scope, booking);
  transaction.create(database.getReference('bookings', bookingId), booking);
  return booking;
}

export async function submitCheckout(
  context: CustomerContext,
  checkout: Checkout,
): Promise<Booking> {
  const { clock, database } = context;
  const bookingId = getBookingId(context.user.id, checkout.requestId);

  const booking = await database.runTransaction(async transaction => {
    const [bookingSnapshot, userSnapshot] = await readDocumentPair(
      transaction,
      database.getReference('bookings', bookingId),
      database.getReference('users', context.user.id),
    );
    const user = requireData(userSnapshot);
    const nowMs = clock.getNowMs();
    return (
      bookingSnapshot.data() ??
      insertBooking({ database, transaction, user, bookingId, nowMs }, checkout)
    );
  });
  return reconcileBooking(context, booking);
}
