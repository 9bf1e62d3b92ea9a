import { NOW_MS } from './time';

/** €612 a month. */
export function buildSubscriptionTerms(overrides = {}) {
  return {
    category: 'compact',
    months: 12,
    kmPerYear: 15_000,
    startMonth: '2027-02',
    ...overrides,
  };
}

export function buildSubscriptionRequest(overrides = {}) {
  return {
    ...buildSubscriptionTerms(),
    id: 'subscription-request-1',
    userId: 'customer-1',
    customer: {
      firstName: 'Giulia',
      lastName: 'Rossi',
      email: 'giulia@example.com',
      phone: '+393330000000',
    },
    monthlyFeeCents: 61_200,
    quoteCount: 0,
    status: 'requested',
    createdAt: NOW_MS,
    ...overrides,
  };
}
