import {
  type AgentBookingAction,
  ApiError,
  type Booking,
  type BookingTarget,
  isAgentActionAllowed,
  type RentalBooking,
} from '@corsia/domain';

import type { AgentContext } from '../../core/context';
import { assertRevision, changeBooking } from '../changeBooking';
import { reconcileBooking } from '../reconcilePayment';
import type { ChangeOrigin } from '../state/transitions';

export function createAgentOrigin({
  agent,
  clock,
}: AgentContext): ChangeOrigin {
  return {
    actor: { role: 'agent', agentId: agent.id },
    changedAt: clock.getNowMs(),
  };
}

export function requireRental(booking: Booking): RentalBooking {
  if (booking.type !== 'rental') {
    throw new ApiError(
      'action_not_allowed',
      `booking ${booking.id} must be a rental, but is a ${booking.type}`,
    );
  }
  return booking;
}

/**
 * Applies `change` to the booking that the agent saw, and runs the provider calls that it causes.
 * The revision check also refuses a repeated request, so money moves once.
 */
export async function runAgentAction(
  context: AgentContext,
  action: AgentBookingAction,
  { bookingId, expectedRevision }: BookingTarget,
  change: (
    booking: Booking,
    origin: ChangeOrigin,
  ) => Booking | Promise<Booking>,
): Promise<Booking> {
  const changed = await changeBooking(context, bookingId, booking => {
    assertRevision(booking, expectedRevision);
    const origin = createAgentOrigin(context);
    if (!isAgentActionAllowed(action, booking, origin.changedAt)) {
      throw new ApiError(
        'action_not_allowed',
        `booking ${bookingId} in status ${booking.status} does not allow ${action}`,
      );
    }
    return change(booking, origin);
  });
  return reconcileBooking(context, changed);
}
