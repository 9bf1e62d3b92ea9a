import * as z from 'zod';

import { defineOperation } from '../api/defineOperation';
import type { DiscountCode } from '../booking';
import { documentIdSchema, requestIdSchema } from '../text';
import { discountCodeSchema } from './discountCode';
import type { Voucher } from './models';

export const clubOperations = {
  /** Takes nothing from the customer: `submitCheckout` checks the code again and claims it. */
  validateDiscountCode: defineOperation(
    'customer',
    z.object({ code: discountCodeSchema }),
  ).withResult<Pick<DiscountCode, 'kind' | 'code' | 'valueCents'>>(),
  redeemReward: defineOperation(
    'customer',
    z.object({ requestId: requestIdSchema, rewardId: documentIdSchema }),
  ).withResult<Voucher>(),
};

export const CLUB_ERROR_CODES = {
  customer: [
    'already_referred',
    'discount_code_unknown',
    'discount_code_used',
    'not_enough_points',
    'not_first_booking',
    'own_referral_code',
    'reward_unavailable',
    'tier_too_low',
  ],
  agent: [],
} as const;
