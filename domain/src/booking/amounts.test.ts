import fc from 'fast-check';

import { sumAmounts } from '../money';
import { splitChargeItems } from './amounts';

test('divides the item that crosses the limit', () => {
  const items = [
    { reason: 'fuel', amountCents: 3_000 },
    { reason: 'damage', amountCents: 60_000 },
  ];

  expect(splitChargeItems(items, 50_000)).toEqual({
    coveredItems: [
      { reason: 'fuel', amountCents: 3_000 },
      { reason: 'damage', amountCents: 47_000 },
    ],
    excessItems: [{ reason: 'damage', amountCents: 13_000 }],
  });
});

test('covers as much as the limit allows, and loses no cent', () => {
  const itemLists = fc.array(
    fc.record({
      reason: fc.constant('fuel'),
      amountCents: fc.integer({ min: 1, max: 30_000 }),
    }),
  );

  fc.assert(
    fc.property(itemLists, fc.nat(150_000), (items, limitCents) => {
      const { coveredItems, excessItems } = splitChargeItems(items, limitCents);

      expect(sumAmounts(coveredItems)).toBe(
        Math.min(limitCents, sumAmounts(items)),
      );
      expect(sumAmounts([...coveredItems, ...excessItems])).toBe(
        sumAmounts(items),
      );
    }),
    { seed: 1 },
  );
});
