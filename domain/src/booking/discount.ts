import { CENTS_PER_POINT } from '../club/points';

const MIN_PAYABLE_CENTS = 100;
const MAX_POINTS_SHARE_PERCENT = 50;

export interface DiscountRequest {
  totalCents: number;
  /** The face value of the referral or voucher code; 0 without one. */
  codeValueCents: number;
  /** The customer's balance; 0 when they keep their points. */
  availablePoints: number;
}

export interface Discount {
  codeCents: number;
  pointsRedeemed: number;
  pointsCents: number;
  discountCents: number;
  payableCents: number;
}

/** Applies the code first, then as many points as the cap and the minimum payable allow. */
export function calculateDiscount({
  totalCents,
  codeValueCents,
  availablePoints,
}: DiscountRequest): Discount {
  const maxDiscountCents = Math.max(0, totalCents - MIN_PAYABLE_CENTS);
  const codeCents = Math.min(codeValueCents, maxDiscountCents);
  const maxPointsCents = Math.min(
    (totalCents * MAX_POINTS_SHARE_PERCENT) / 100,
    maxDiscountCents - codeCents,
  );
  // A reversal can leave a negative balance.
  const pointsRedeemed = Math.min(
    Math.max(0, availablePoints),
    Math.floor(maxPointsCents / CENTS_PER_POINT),
  );
  const pointsCents = pointsRedeemed * CENTS_PER_POINT;
  return {
    codeCents,
    pointsRedeemed,
    pointsCents,
    discountCents: codeCents + pointsCents,
    payableCents: totalCents - codeCents - pointsCents,
  };
}
