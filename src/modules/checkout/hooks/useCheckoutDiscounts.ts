import { calculateDiscount, type Discount } from '@corsia/domain';
import { useState } from 'react';

import type { AppliedCode } from '../components/DiscountCodeSheet';

export interface CheckoutDiscounts {
  amounts: Discount;
  appliedCode: AppliedCode | null;
  /** The points that the toggle would redeem, within the cap. */
  redeemablePoints: number;
  shouldRedeemPoints: boolean;
  setAppliedCode: (code: AppliedCode | null) => void;
  setShouldRedeemPoints: (shouldRedeemPoints: boolean) => void;
}

export function useCheckoutDiscounts(
  totalCents: number,
  pointsBalance: number,
): CheckoutDiscounts {
  const [appliedCode, setAppliedCode] = useState<AppliedCode | null>(null);
  const [shouldRedeemPoints, setShouldRedeemPoints] = useState(false);

  const calculateWithPoints = (availablePoints: number): Discount =>
    calculateDiscount({
      totalCents,
      codeValueCents: appliedCode?.valueCents ?? 0,
      availablePoints,
    });

  return {
    amounts: calculateWithPoints(shouldRedeemPoints ? pointsBalance : 0),
    appliedCode,
    redeemablePoints: calculateWithPoints(pointsBalance).pointsRedeemed,
    shouldRedeemPoints,
    setAppliedCode,
    setShouldRedeemPoints,
  };
}
