import { findRewardRefusal, getTier, getTierProgress } from './tiers';

test.each([
  [999, 'base'],
  [1_000, 'silver'],
  [2_999, 'silver'],
  [3_000, 'gold'],
])('%i lifetime points give the tier %s', (lifetimePoints, tier) => {
  expect(getTier(lifetimePoints)).toBe(tier);
});

test('measures progress towards the next tier', () => {
  expect(getTierProgress(1_500)).toEqual({
    nextTier: 'gold',
    missingPoints: 1_500,
    ratio: 0.5,
  });
});

test('has no progress in the highest tier', () => {
  expect(getTierProgress(3_000)).toBeNull();
});

describe('a silver reward for 2,100 points', () => {
  const reward = { costPoints: 2_100, minTier: 'silver', active: true };

  test('is open to a higher tier with exactly that balance', () => {
    expect(
      findRewardRefusal(reward, { tier: 'gold', pointsBalance: 2_100 }),
    ).toBeNull();
  });

  test('is refused below its tier', () => {
    expect(
      findRewardRefusal(reward, { tier: 'base', pointsBalance: 5_000 }).code,
    ).toBe('tier_too_low');
  });

  test('names the missing points', () => {
    expect(
      findRewardRefusal(reward, { tier: 'silver', pointsBalance: 2_000 }),
    ).toEqual({
      code: 'not_enough_points',
      details: { missingPoints: 100 },
    });
  });

  test('is refused once it is inactive', () => {
    const user = { tier: 'gold', pointsBalance: 5_000 };

    expect(findRewardRefusal({ ...reward, active: false }, user).code).toBe(
      'reward_unavailable',
    );
  });
});
