import {
  ApiError,
  type Booking,
  canRetryPayment,
  type ParsedInput,
} from '@corsia/domain';

import type { CustomerContext } from '../../core/context';
import { assertOwner, changeBooking } from '../changeBooking';
import { reconcileBooking } from '../reconcilePayment';
import {
  createCustomerOrigin,
  startPaymentAttempt,
} from '../state/transitions';
import { requireVersionedBooking } from '../versionedBooking';
import { readPaymentSource } from './paymentSource';

const MAX_RETRY_COUNT = 10;

function assertCanRetry(booking: Booking, nowMs: number): void {
  if (!canRetryPayment(booking, nowMs)) {
    throw new ApiError(
      'payment_expired',
      `booking ${booking.id} no longer accepts a payment`,
    );
  }
  if (booking.retryRequestIds.length >= MAX_RETRY_COUNT) {
    throw new ApiError(
      'too_many_payment_attempts',
      `booking ${booking.id} has had ${MAX_RETRY_COUNT} payment retries`,
      { limit: MAX_RETRY_COUNT },
    );
  }
}

export async function retryPayment(
  context: CustomerContext,
  { bookingId, payment, requestId }: ParsedInput<'retryPayment'>,
): Promise<Booking> {
  const { clock, database, user } = context;

  // The previous attempt may have succeeded without its webhook having arrived.
  const known = requireVersionedBooking(
    await database.getReference('bookings', bookingId).get(),
  );
  assertOwner(known.booking, user.id);
  await reconcileBooking(context, known);

  const retried = await changeBooking(context, bookingId, async booking => {
    const isPaid = !['pending_payment', 'cancelled'].includes(booking.status);
    if (isPaid || booking.retryRequestIds.includes(requestId)) {
      return booking;
    }
    const nowMs = clock.getNowMs();
    assertCanRetry(booking, nowMs);
    return startPaymentAttempt(
      {
        ...booking,
        retryRequestIds: [...booking.retryRequestIds, requestId],
      },
      await readPaymentSource(database, user, booking.type, payment),
      createCustomerOrigin(nowMs),
    );
  });
  return reconcileBooking(context, retried);
}
