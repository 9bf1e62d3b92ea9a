import { listRefundableCharges } from './amounts';
import type { Booking, BookingStatus } from './models';
import { canChangeStatus, getNextRideStatus } from './status';

const CUSTOMER_CANCELLABLE_STATUSES: BookingStatus[] = [
  'pending_payment',
  'confirmed',
  'driver_assigned',
];

export function canCustomerCancel(booking: Booking): boolean {
  return CUSTOMER_CANCELLABLE_STATUSES.includes(booking.status);
}

export function canRetryPayment(booking: Booking, nowMs: number): boolean {
  return (
    booking.status === 'pending_payment' &&
    booking.paymentExpiresAt !== null &&
    nowMs < booking.paymentExpiresAt
  );
}

/** Each key is the name of the `agentApi` operation that the condition guards. */
const AGENT_ACTION_CONDITIONS = {
  confirmPayInPerson: (booking, nowMs) =>
    booking.type !== 'rental' && canRetryPayment(booking, nowMs),
  advanceRide: booking => getNextRideStatus(booking) !== null,
  handOverRental: booking =>
    booking.type === 'rental' && canChangeStatus(booking, 'in_progress'),
  returnRental: booking =>
    booking.type === 'rental' && canChangeStatus(booking, 'completed'),
  addLaterCharge: booking =>
    booking.type === 'rental' && booking.status === 'completed',
  recordNoShow: (booking, nowMs) =>
    canChangeStatus(booking, 'no_show') && nowMs > booking.pickupAt,
  cancelAsAgent: booking => canChangeStatus(booking, 'cancelled'),
  refundCharge: booking => listRefundableCharges(booking).length > 0,
  settleOwedAmount: booking => booking.hasUnpaidFee,
  retryPaymentStep: booking => booking.attentionReason !== null,
  recordManualRefund: booking =>
    booking.refunds.some(refund => refund.status === 'failed'),
} satisfies Record<string, (booking: Booking, nowMs: number) => boolean>;

export type AgentBookingAction = keyof typeof AGENT_ACTION_CONDITIONS;

export function isAgentActionAllowed(
  action: AgentBookingAction,
  booking: Booking,
  nowMs: number,
): boolean {
  return AGENT_ACTION_CONDITIONS[action](booking, nowMs);
}
