import { NOW_MS } from './time';

export function buildPointsEntry(overrides = {}) {
  return {
    id: 'entry-1',
    userId: 'customer-1',
    delta: 120,
    reason: 'trip',
    bookingId: 'booking-1',
    bookingReference: 'K7M2QX',
    createdAt: NOW_MS,
    ...overrides,
  };
}

export function buildReward(overrides = {}) {
  return {
    id: 'voucher-10',
    title: { en: '€10 off a trip', it: 'Buono da 10 €' },
    costPoints: 900,
    valueCents: 1_000,
    minTier: 'base',
    active: true,
    ...overrides,
  };
}
