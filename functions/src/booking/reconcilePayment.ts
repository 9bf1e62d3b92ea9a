import { isDeepStrictEqual } from 'node:util';

import type { Booking } from '@corsia/domain';
import { logger } from 'firebase-functions/logger';

import type { ServerContext } from '../core/context';
import { redactError } from '../core/redactError';
import { changeKnownBooking } from './changeBooking';
import { type BookingUpdate, readProviderUpdates } from './providerUpdates';
import { type PaymentContext, runPaymentAction } from './runPaymentAction';
import { applyDeadlines } from './state/transitions';
import {
  requireVersionedBooking,
  type VersionedBooking,
} from './versionedBooking';

/** Deadlines come first, so that an authorization never confirms a booking that has expired. */
function recordUpdates(
  context: ServerContext,
  known: VersionedBooking,
  updates: BookingUpdate[],
): Promise<VersionedBooking> {
  return changeKnownBooking(context, known, booking => {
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
  known: VersionedBooking,
): Promise<VersionedBooking> {
  const { booking } = known;
  const updates = await readProviderUpdates(context, booking);
  const isDue =
    booking.nextReconciliationAt !== null &&
    booking.nextReconciliationAt <= context.clock.getNowMs();
  return updates.length > 0 || isDue
    ? recordUpdates(context, known, [clearPollFailures, ...updates])
    : known;
}

async function runPendingActions(
  context: PaymentContext,
  refreshed: VersionedBooking,
): Promise<Booking> {
  let known = refreshed;
  while (known.booking.pendingPaymentAction) {
    const action = known.booking.pendingPaymentAction;
    const update = await runPaymentAction(context, known.booking, action);
    known = await recordUpdates(context, known, [update]);
    if (isDeepStrictEqual(known.booking.pendingPaymentAction, action)) {
      throw new Error(
        `the provider has not finished the ${action.kind} action`,
      );
    }
  }
  return known.booking;
}

/**
 * Brings a booking and the payment provider into agreement. It is safe to repeat and to run in
 * parallel. A failure is recorded on the booking instead of thrown, and the scheduled job retries.
 */
export async function reconcileBooking(
  context: PaymentContext,
  known: VersionedBooking,
): Promise<Booking> {
  try {
    return await runPendingActions(
      context,
      await refreshBooking(context, known),
    );
  } catch (error) {
    logger.warn('payment reconciliation failed', {
      bookingId: known.booking.id,
      ...redactError(error),
    });
    return (await recordUpdates(context, known, [countFailure])).booking;
  }
}

/** Resolves to `null` for a booking that was deleted with its customer's account. */
export async function reconcilePayment(
  context: ServerContext,
  bookingId: string,
): Promise<Booking | null> {
  const reference = context.database.getReference('bookings', bookingId);
  const snapshot = await reference.get();
  return snapshot.exists
    ? reconcileBooking(context, requireVersionedBooking(snapshot))
    : null;
}
