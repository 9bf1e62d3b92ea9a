import { CENTS_PER_EURO } from '../money';

export const CENTS_PER_POINT = 1;
export const REFERRAL_DISCOUNT_CENTS = 1_000;
export const REFERRAL_REWARD_POINTS = 1_000;

/** One point for each whole euro. */
export function calculateEarnedPoints(paidCents: number): number {
  return Math.floor(paidCents / CENTS_PER_EURO);
}

/** A balance that a reversal made negative is worth nothing. */
export function getPointsValueCents(points: number): number {
  return Math.max(0, points) * CENTS_PER_POINT;
}
