import { calculateMonthlyFee } from './fee';

test.each([
  ['economy', 49_000],
  ['compact', 62_000],
  ['suv', 79_000],
  ['premium', 119_000],
  ['van', 105_000],
])(
  'charges the base fee of %s for 3 months and 10,000 km',
  (category, expectedCents) => {
    expect(
      calculateMonthlyFee({ category, months: 3, kmPerYear: 10_000 }),
    ).toBe(expectedCents);
  },
);

test('takes 20% off at 24 months', () => {
  expect(
    calculateMonthlyFee({ category: 'compact', months: 24, kmPerYear: 10_000 }),
  ).toBe(49_600);
});

test.each([
  [15_000, 113_400],
  [20_000, 121_800],
  [30_000, 138_600],
])('applies the factor of %i km a year', (kmPerYear, expectedCents) => {
  expect(calculateMonthlyFee({ category: 'van', months: 3, kmPerYear })).toBe(
    expectedCents,
  );
});

test('rounds €612.21 to whole euros', () => {
  expect(
    calculateMonthlyFee({ category: 'compact', months: 12, kmPerYear: 15_000 }),
  ).toBe(61_200);
});
