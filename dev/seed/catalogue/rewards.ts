import type { Reward } from '@corsia/domain';

export const REWARDS: Reward[] = [
  {
    id: 'voucher-10',
    title: { en: '€10 off a trip', it: 'Buono da 10 €' },
    costPoints: 900,
    valueCents: 1_000,
    minTier: 'base',
    active: true,
  },
  {
    id: 'voucher-25',
    title: { en: '€25 off a trip', it: 'Buono da 25 €' },
    costPoints: 2_100,
    valueCents: 2_500,
    minTier: 'silver',
    active: true,
  },
  {
    id: 'voucher-50',
    title: { en: '€50 off a trip', it: 'Buono da 50 €' },
    costPoints: 4_000,
    valueCents: 5_000,
    minTier: 'gold',
    active: true,
  },
];
