import { HOUR_MS } from '../time';
import { getPayableCents } from './amounts';
import type { Booking } from './models';

export const FREE_CANCELLATION_HOURS = 24;
export const LATE_CANCELLATION_PERCENT = 50;

/** `pickupAt` is the booked pickup: a flight delay does not move the deadline. */
export function getFreeCancellationEndsAt(pickupAt: number): number {
  return pickupAt - FREE_CANCELLATION_HOURS * HOUR_MS;
}

export function hasCancelledFlight(booking: Booking): boolean {
  return booking.type !== 'rental' && booking.isFlightCancelled;
}

/** The fee when the customer cancels at `nowMs`. An agent's cancellation is always free. */
export function calculateCancellationFee(
  booking: Booking,
  nowMs: number,
): number {
  const isFree =
    nowMs <= booking.freeCancellationEndsAt ||
    booking.status === 'pending_payment' ||
    hasCancelledFlight(booking);
  return isFree
    ? 0
    : Math.floor((getPayableCents(booking) * LATE_CANCELLATION_PERCENT) / 100);
}

/** The redeemed points that a cancellation with `feeCents` gives back. */
export function calculateReturnedPoints(
  { pointsRedeemed }: Booking,
  feeCents: number,
): number {
  return feeCents === 0
    ? pointsRedeemed
    : Math.floor((pointsRedeemed * (100 - LATE_CANCELLATION_PERCENT)) / 100);
}
