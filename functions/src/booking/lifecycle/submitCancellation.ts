import {
  ApiError,
  type Booking,
  calculateCancellationFee,
  canCustomerCancel,
  hasCancelledFlight,
  type ParsedInput,
} from '@corsia/domain';

import type { CustomerContext } from '../../core/context';
import { assertOwner, changeBooking } from '../changeBooking';
import { reconcileBooking } from '../reconcilePayment';
import { createCustomerOrigin, markCancelled } from '../state/transitions';

export async function submitCancellation(
  context: CustomerContext,
  { bookingId, expectedFeeCents }: ParsedInput<'submitCancellation'>,
): Promise<Booking> {
  const cancelled = await changeBooking(context, bookingId, booking => {
    assertOwner(booking, context.user.id);
    if (booking.status === 'cancelled') {
      return booking;
    }
    if (!canCustomerCancel(booking)) {
      throw new ApiError(
        'action_not_allowed',
        `booking ${bookingId} in status ${booking.status} cannot be cancelled`,
      );
    }

    const nowMs = context.clock.getNowMs();
    const feeCents = calculateCancellationFee(booking, nowMs);
    if (feeCents !== expectedFeeCents) {
      throw new ApiError(
        'cancellation_fee_changed',
        `expectedFeeCents is ${expectedFeeCents}, but the fee is ${feeCents}`,
        { feeCents },
      );
    }
    const reason = hasCancelledFlight(booking)
      ? 'flight_cancelled'
      : 'customer';
    return markCancelled(
      booking,
      { reason, feeCents },
      createCustomerOrigin(nowMs),
    );
  });
  return reconcileBooking(context, cancelled);
}
