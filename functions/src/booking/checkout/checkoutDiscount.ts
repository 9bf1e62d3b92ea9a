import {
  ApiError,
  type Booking,
  calculateDiscount,
  type Checkout,
  type Discount,
  type DiscountCode,
  type User,
} from '@corsia/domain';

import { addPointsEntry } from '../../club/addPointsEntry';
import { claimDiscountCode } from '../../club/discountCodes';
import type { CheckoutScope } from './checkoutScope';

export function calculateExpectedDiscount(
  { user }: CheckoutScope,
  { shouldRedeemPoints, expectedPayableCents }: Checkout,
  totalCents: number,
  discountCode: DiscountCode | null,
): Discount {
  const discount = calculateDiscount({
    totalCents,
    codeValueCents: discountCode?.valueCents ?? 0,
    availablePoints: shouldRedeemPoints ? user.pointsBalance : 0,
  });
  const { payableCents } = discount;
  if (payableCents !== expectedPayableCents) {
    throw new ApiError(
      'price_changed',
      `expectedPayableCents is ${expectedPayableCents}, but ${payableCents} is payable`,
      { totalCents, payableCents },
    );
  }
  return discount;
}

/** Takes the code and the points. Returns the fields of the customer that must be written in the same commit. */
export function claimDiscount(
  { database, batch, user, bookingId, nowMs }: CheckoutScope,
  { discountCode, pointsRedeemed, reference }: Booking,
): Partial<User> {
  const codeFields = discountCode
    ? claimDiscountCode(database, batch, discountCode, {
        userId: user.id,
        bookingId,
      })
    : {};
  const pointsFields =
    pointsRedeemed > 0
      ? addPointsEntry(database, batch, user, {
          delta: -pointsRedeemed,
          reason: 'redeem',
          affectsTier: false,
          bookingId,
          bookingReference: reference,
          createdAt: nowMs,
        })
      : {};
  return { ...codeFields, ...pointsFields };
}
