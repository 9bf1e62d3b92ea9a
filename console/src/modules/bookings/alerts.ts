import {
  type Booking,
  calculatePickupAfterLanding,
  hasCancelledFlight,
  HOUR_MS,
  isFollowingFlight,
} from '@corsia/domain';

/** How long before its pickup a transfer's missing driver needs attention. */
export const ATTENTION_WINDOW_MS = 48 * HOUR_MS;

function hasLateFlight(booking: Booking): boolean {
  if (booking.type === 'rental' || booking.trip.scheduledArrivalAt === null) {
    return false;
  }
  return (
    isFollowingFlight(booking) &&
    !booking.isFlightCancelled &&
    booking.pickupAt >
      calculatePickupAfterLanding(booking.trip.scheduledArrivalAt)
  );
}

/** Most urgent first. */
const ALERTS = [
  'payment_step_failed',
  'refund_failed',
  'flight_cancelled',
  'no_driver',
  'return_overdue',
  'pickup_overdue',
  'flight_late',
  'unpaid_fee',
] as const;
export type BookingAlert = (typeof ALERTS)[number];

const ALERT_CONDITIONS: Record<
  BookingAlert,
  (booking: Booking, nowMs: number) => boolean
> = {
  payment_step_failed: booking =>
    booking.attentionReason === 'payment_step_failed',
  refund_failed: booking => booking.attentionReason === 'refund_failed',
  flight_cancelled: booking => booking.isActive && hasCancelledFlight(booking),
  no_driver: (booking, nowMs) =>
    booking.type !== 'rental' &&
    booking.status === 'confirmed' &&
    !booking.isFlightCancelled &&
    booking.pickupAt < nowMs + ATTENTION_WINDOW_MS,
  return_overdue: (booking, nowMs) =>
    booking.type === 'rental' &&
    booking.status === 'in_progress' &&
    booking.returnAt < nowMs,
  pickup_overdue: ({ status, pickupAt }, nowMs) =>
    (status === 'confirmed' || status === 'driver_assigned') &&
    pickupAt < nowMs,
  flight_late: hasLateFlight,
  unpaid_fee: booking => booking.hasUnpaidFee,
};

/** The reasons why `booking` needs an agent, most urgent first. */
export function listAlerts(booking: Booking, nowMs: number): BookingAlert[] {
  return ALERTS.filter(alert => ALERT_CONDITIONS[alert](booking, nowMs));
}

/** The bookings that have an alert, by urgency and then by pickup time. */
export function selectBookingsWithAlerts(
  bookings: Booking[],
  nowMs: number,
): Booking[] {
  function getPriorityIndex(booking: Booking): number {
    return ALERTS.findIndex(alert => ALERT_CONDITIONS[alert](booking, nowMs));
  }
  return bookings
    .filter(booking => getPriorityIndex(booking) >= 0)
    .toSorted(
      (first, second) =>
        getPriorityIndex(first) - getPriorityIndex(second) ||
        first.pickupAt - second.pickupAt,
    );
}
