import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { findTripPayment } from './amounts';
import type { Booking } from './models';

/** The life of an authorization whose provider names no capture deadline. */
export const MIN_AUTHORIZATION_DAYS = 7;

const CAPTURE_MARGIN_MS = 24 * HOUR_MS;

export type ChargeTime =
  { kind: 'at_completion' } | { kind: 'before_completion'; chargeAt: number };

export function getDefaultCaptureDeadlineAt(authorizedAt: number): number {
  return authorizedAt + MIN_AUTHORIZATION_DAYS * DAY_MS;
}

/** When an authorization is captured even though the trip has not ended. */
export function getEarlyCaptureAt(captureDeadlineAt: number): number {
  return captureDeadlineAt - CAPTURE_MARGIN_MS;
}

function getChargeTime(
  tripEndAt: number,
  captureDeadlineAt: number,
): ChargeTime {
  const chargeAt = getEarlyCaptureAt(captureDeadlineAt);
  return chargeAt < tripEndAt
    ? { kind: 'before_completion', chargeAt }
    : { kind: 'at_completion' };
}

/** When a customer who confirms at `nowMs` is charged. */
export function estimateChargeTime(
  tripEndAt: number,
  nowMs: number,
): ChargeTime {
  return getChargeTime(tripEndAt, getDefaultCaptureDeadlineAt(nowMs));
}

export function getTripEndAt(booking: Booking): number {
  return booking.type === 'rental'
    ? booking.returnAt
    : booking.pickupAt + booking.trip.durationMin * MINUTE_MS;
}

/** `null` unless an active booking holds an authorization. */
export function getBookingChargeTime(booking: Booking): ChargeTime | null {
  const payment = findTripPayment(booking);
  if (
    !booking.isActive ||
    payment?.status !== 'authorized' ||
    payment.captureDeadlineAt === null
  ) {
    return null;
  }
  return getChargeTime(getTripEndAt(booking), payment.captureDeadlineAt);
}
