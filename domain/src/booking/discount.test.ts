import fc from 'fast-check';

import { calculateDiscount } from './discount';

function assertForAnyRequest(check) {
  const requests = fc.record({
    totalCents: fc.oneof(
      fc.integer({ min: 100, max: 6_000 }),
      fc.integer({ min: 100, max: 1_000_000 }),
    ),
    codeValueCents: fc.integer({ min: 0, max: 5_000 }),
    availablePoints: fc.integer({ min: -2_000, max: 50_000 }),
  });
  fc.assert(
    fc.property(requests, request =>
      check(calculateDiscount(request), request),
    ),
    { seed: 1, numRuns: 500 },
  );
}

test('takes €1 off for each 100 points', () => {
  expect(
    calculateDiscount({
      totalCents: 12_000,
      codeValueCents: 0,
      availablePoints: 1_250,
    }),
  ).toMatchObject({
    pointsRedeemed: 1_250,
    payableCents: 10_750,
  });
});

test('caps points at half of the total, rounded down', () => {
  expect(
    calculateDiscount({
      totalCents: 4_501,
      codeValueCents: 0,
      availablePoints: 9_000,
    }).pointsRedeemed,
  ).toBe(2_250);
});

test('adds a code and points together', () => {
  expect(
    calculateDiscount({
      totalCents: 12_000,
      codeValueCents: 1_000,
      availablePoints: 9_000,
    }).discountCents,
  ).toBe(7_000);
});

test('spends no points when a voucher already leaves €1', () => {
  expect(
    calculateDiscount({
      totalCents: 4_500,
      codeValueCents: 5_000,
      availablePoints: 900,
    }),
  ).toMatchObject({
    codeCents: 4_400,
    pointsRedeemed: 0,
    payableCents: 100,
  });
});

test('always leaves at least €1 payable', () => {
  assertForAnyRequest(({ payableCents }) => {
    expect(payableCents).toBeGreaterThanOrEqual(100);
  });
});

test('always divides the total into whole, non-negative cents', () => {
  assertForAnyRequest(
    ({ codeCents, pointsCents, payableCents }, { totalCents }) => {
      const parts = [codeCents, pointsCents, payableCents];

      expect(
        parts.filter(cents => !Number.isInteger(cents) || cents < 0),
      ).toEqual([]);
      expect(codeCents + pointsCents + payableCents).toBe(totalCents);
    },
  );
});

test('never spends more points than the balance or the cap allows', () => {
  assertForAnyRequest(({ pointsRedeemed }, { availablePoints, totalCents }) => {
    expect(pointsRedeemed).toBeLessThanOrEqual(
      Math.min(Math.max(0, availablePoints), totalCents / 2),
    );
  });
});
