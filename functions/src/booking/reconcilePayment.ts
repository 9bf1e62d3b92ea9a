import { isDeepStrictEqual } from 'node:util';

import type { Booking } from '@corsia/domain';
import { logger } from 'firebase-functions/logger';

import type { ServerContext } from '../core/context';
import { redactError } from '../core/redactError';
import { changeBooking } from './changeBooking';
import { type BookingUpdate, readProviderUpdates } from './providerUpdates';
import { type PaymentContext, runPaymentAction } from './runPaymentAction';
import { applyDeadlines } from './state/transitions';

/** Deadlines come first, so that an authorization never confirms a booking that has expired. */
function recordUpdates(
  context: ServerContext,
  bookingId: string,
  updates: BookingUpdate[],
): Promise<Booking> {
  return changeBooking(context, bookingId, booking => {
    const nowMs = context.clock.getNowMs();
    return updates.reduce(
      (updated, update) => update(updated, nowMs),
      applyDeadlines(booking, nowMs),
    );
  });
}

function countFailure(booking: Booking): Booking {
  return { ...booking, paymentFailureCount: booking.paymentFailureCount + 1 };
}

/** The failures of a pending action are cleared only by the success of that action. */
function clearPollFailures(booking: Booking): Booking {
  return booking.pendingPaymentAction
    ? booking
    : { ...booking, paymentFailureCount: 0 };
}

async function refreshBooking(
  context: ServerContext,
  booking: Booking,
): Promise<Booking> {
  const updates = await readProviderUpdates(context, booking);
  const isDue =
    booking.nextReconciliationAt !== null &&
    booking.nextReconciliationAt <= context.clock.getNowMs();
  return updates.length > 0 || isDue
    ? recordUpdates(context, booking.id, [clearPollFailures, ...updates])
    : booking;
}

async function runPendingActions(
  context: PaymentContext,
  refreshed: Booking,
): Promise<Booking> {
  let booking = refreshed;
  while (booking.pendingPaymentAction) {
    const action = booking.pendingPaymentAction;
    const update = await runPaymentAction(context, booking, action);
    booking = await recordUpdates(context, booking.id, [update]);
    if (isDeepStrictEqual(booking.pendingPaymentAction, action)) {
      throw new Error(
        `the provider has not finished the ${action.kind} action`,
      );
    }
  }
  return booking;
}

/**
 * Brings `booking` and the payment provider into agreement. It is safe to repeat and to run in
 * parallel. A failure is recorded on the booking instead of thrown, and the scheduled job retries.
 */
export async function reconcileBooking(
  context: PaymentContext,
  booking: Booking,
): Promise<Booking> {
  try {
    return await runPendingActions(
      context,
      await refreshBooking(context, booking),
    );
  } catch (error) {
    logger.warn('payment reconciliation failed', {
      bookingId: booking.id,
      ...redactError(error),
    });
    return recordUpdates(context, booking.id, [countFailure]);
  }
}

/** Resolves to `null` for a booking that was deleted with its customer's account. */
export async function reconcilePayment(
  context: ServerContext,
  bookingId: string,
): Promise<Booking | null> {
  const reference = context.database.getReference('bookings', bookingId);
  const booking = (await reference.get()).data();
  return booking ? reconcileBooking(context, booking) : null;
}
