import type { DeclineReason } from '@corsia/domain';

export interface TestCard {
  number: string;
  brand: string;
  expMonth: number;
  expYear: number;
  declineReason: DeclineReason | null;
  requiresChallenge: boolean;
}

const VALID_CARD = {
  expMonth: 8,
  expYear: 2039,
  declineReason: null,
  requiresChallenge: false,
};

export const TEST_CARDS = {
  succeeds: { ...VALID_CARD, number: '4242424242424242', brand: 'visa' },
  challenged: {
    ...VALID_CARD,
    number: '5200000000003220',
    brand: 'mastercard',
    requiresChallenge: true,
  },
  declined: {
    ...VALID_CARD,
    number: '4000000000009995',
    brand: 'visa',
    declineReason: 'insufficient_funds',
  },
  expired: {
    ...VALID_CARD,
    number: '5555555555554444',
    brand: 'mastercard',
    expYear: 2024,
    declineReason: 'card_expired',
  },
} satisfies Record<string, TestCard>;

export type TestCardName = keyof typeof TEST_CARDS;
