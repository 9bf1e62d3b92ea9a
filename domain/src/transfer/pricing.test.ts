import { calculateQuotePrices } from './pricing';

test('prices 50 km as base plus rate for each class', () => {
  expect(
    calculateQuotePrices({ mode: 'chauffeur', passengers: 2 }, 50),
  ).toEqual({ sedan: 11_500, van: 14_500, luxury: 20_500, minibus: 28_000 });
});

test('charges the class minimum for a short trip', () => {
  expect(calculateQuotePrices({ mode: 'chauffeur', passengers: 1 }, 2)).toEqual(
    { sedan: 4_500, van: 6_000, luxury: 9_000, minibus: 15_000 },
  );
});

test.each([
  [3, ['sedan', 'van', 'luxury', 'minibus']],
  [4, ['van', 'minibus']],
  [7, ['van', 'minibus']],
  [8, ['minibus']],
  [19, ['minibus']],
])('offers %i passengers the classes %j', (passengers, expected) => {
  expect(
    Object.keys(calculateQuotePrices({ mode: 'chauffeur', passengers }, 50)),
  ).toEqual(expected);
});

test('offers only the minibus in minibus mode', () => {
  expect(calculateQuotePrices({ mode: 'minibus', passengers: 2 }, 50)).toEqual({
    minibus: 28_000,
  });
});
