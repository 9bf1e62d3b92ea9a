import { randomUUID } from 'node:crypto';

import { CUSTOMER_ID } from '../support/bookingDriver';

export const REWARD = {
  id: 'voucher-10',
  title: { en: '€10 off', it: 'Sconto di 10 €' },
  costPoints: 900,
  valueCents: 1_000,
  minTier: 'base',
  active: true,
};

export const INVITER = { id: 'inviter-1', referralCode: 'FR7END22' };

export function redeemReward(
  backend,
  { userId = CUSTOMER_ID, requestId = randomUUID() } = {},
) {
  return backend.callAsCustomer(userId, 'redeemReward', {
    requestId,
    rewardId: REWARD.id,
  });
}
