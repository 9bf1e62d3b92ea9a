import {
  type AgentBookingAction,
  type Booking,
  canAssignDriver,
  isAgentActionAllowed,
  isFollowingFlight,
} from '@corsia/domain';

export type BookingAction =
  AgentBookingAction | 'assignDriver' | 'recordFlightStatus';

/** The steps that move a booking forward, in order of precedence. */
const FORWARD_ACTIONS: BookingAction[] = [
  'retryPaymentStep',
  'confirmPayInPerson',
  'advanceRide',
  'assignDriver',
  'handOverRental',
  'returnRental',
  'settleOwedAmount',
];
const OTHER_ACTIONS: BookingAction[] = [
  'recordFlightStatus',
  'recordManualRefund',
  'addLaterCharge',
  'refundCharge',
  'recordNoShow',
  'cancelAsAgent',
];

function isActionAllowed(
  action: BookingAction,
  booking: Booking,
  nowMs: number,
): boolean {
  switch (action) {
    case 'assignDriver':
      return booking.type !== 'rental' && canAssignDriver(booking);
    case 'recordFlightStatus':
      return booking.type !== 'rental' && isFollowingFlight(booking);
    default:
      return isAgentActionAllowed(action, booking, nowMs);
  }
}

export function listAllowedActions(
  booking: Booking,
  nowMs: number,
): BookingAction[] {
  return [...FORWARD_ACTIONS, ...OTHER_ACTIONS].filter(action =>
    isActionAllowed(action, booking, nowMs),
  );
}

export function findPrimaryAction(
  allowedActions: BookingAction[],
): BookingAction | undefined {
  return allowedActions.find(action => FORWARD_ACTIONS.includes(action));
}
