import type { User } from '../account';
import type { Refusal } from '../api/apiError';
import { type Reward, type Tier, TIERS } from './models';

/** The lifetime points from which each tier applies. */
const TIER_THRESHOLDS: Record<Tier, number> = {
  base: 0,
  silver: 1_000,
  gold: 3_000,
};

export interface TierProgress {
  nextTier: Tier;
  missingPoints: number;
  /** The share of the next tier's threshold that is reached, from 0 to 1. */
  ratio: number;
}

export function getTier(lifetimePoints: number): Tier {
  const reachedTiers = TIERS.filter(
    tier => lifetimePoints >= TIER_THRESHOLDS[tier],
  );
  return reachedTiers.at(-1) ?? 'base';
}

/** `null` in the highest tier. */
export function getTierProgress(lifetimePoints: number): TierProgress | null {
  const nextTier = TIERS.find(tier => lifetimePoints < TIER_THRESHOLDS[tier]);
  if (!nextTier) {
    return null;
  }
  return {
    nextTier,
    missingPoints: TIER_THRESHOLDS[nextTier] - lifetimePoints,
    ratio: lifetimePoints / TIER_THRESHOLDS[nextTier],
  };
}

export function findRewardRefusal(
  reward: Reward,
  { tier, pointsBalance }: Pick<User, 'tier' | 'pointsBalance'>,
): Refusal | null {
  if (!reward.active) {
    return { code: 'reward_unavailable', details: {} };
  }
  if (TIER_THRESHOLDS[tier] < TIER_THRESHOLDS[reward.minTier]) {
    return { code: 'tier_too_low', details: { minTier: reward.minTier } };
  }
  if (pointsBalance < reward.costPoints) {
    return {
      code: 'not_enough_points',
      details: { missingPoints: reward.costPoints - pointsBalance },
    };
  }
  return null;
}
