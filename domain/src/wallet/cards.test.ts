import { NOW_MS } from '../../../test/factories/time';
import { buildSavedCard } from '../../../test/factories/wallet';
import { parseRomeTime } from '../time';
import {
  findChargeableCard,
  formatCardExpiry,
  formatCardLabel,
  isCardExpired,
} from './cards';

test.each([
  ['2027-09-30 23:59', false],
  ['2027-10-01 00:00', true],
])(
  'a card of 09/27 has expired at %s Italy time: %s',
  (wallClock, isExpired) => {
    expect(
      isCardExpired({ expMonth: 9, expYear: 2027 }, parseRomeTime(wallClock)),
    ).toBe(isExpired);
  },
);

test('formats the expiry as the card prints it', () => {
  expect(formatCardExpiry({ expMonth: 8, expYear: 2029 })).toBe('08/29');
});

test('labels a card with its brand and last digits', () => {
  expect(formatCardLabel({ brand: 'american_express', last4: '0005' })).toBe(
    'American Express •••• 0005',
  );
});

test('charges the default card', () => {
  const cards = [
    buildSavedCard({ id: 'other', isDefault: false }),
    buildSavedCard({ id: 'default' }),
  ];

  expect(findChargeableCard(cards, NOW_MS).id).toBe('default');
});

test('charges another card when the default has expired', () => {
  const cards = [
    buildSavedCard({ expYear: 2026 }),
    buildSavedCard({ id: 'other', isDefault: false }),
  ];

  expect(findChargeableCard(cards, NOW_MS).id).toBe('other');
});
