import type { LocalizedText } from '../text';

export const TIERS = ['base', 'silver', 'gold'] as const;
export type Tier = (typeof TIERS)[number];

export interface PointsEntry {
  id: string;
  userId: string;
  delta: number;
  reason: 'trip' | 'referral' | 'redeem' | 'reversal';
  bookingId: string | null;
  /** The reference of the customer's own booking; `null` for a reward or a friend's booking. */
  bookingReference: string | null;
  createdAt: number;
}

export interface Reward {
  id: string;
  title: LocalizedText;
  costPoints: number;
  valueCents: number;
  minTier: Tier;
  active: boolean;
}

/** `id` is the single-use code that the customer enters at checkout. */
export interface Voucher {
  id: string;
  userId: string;
  /** The `redeemReward` request that issued it, so that a repeated request issues no other. */
  requestId: string;
  valueCents: number;
  /** The booking that holds or used the voucher; `null` while it is available. */
  bookingId: string | null;
  createdAt: number;
}

/** `id` is `inviteeId`, so a customer is referred once. */
export interface Referral {
  id: string;
  inviterId: string;
  inviteeId: string;
  /** The booking that holds or used the discount; `null` while it can be used again. */
  bookingId: string | null;
  status: 'signed_up' | 'qualified';
  rewardedAt: number | null;
}

export interface ClubCollections {
  pointsEntries: PointsEntry;
  rewards: Reward;
  vouchers: Voucher;
  referrals: Referral;
}
