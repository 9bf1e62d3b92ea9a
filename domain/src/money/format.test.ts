import { formatAmount, formatPrice } from './format';

test.each([
  [123_405, 'en', '€1,234.05'],
  [123_405, 'it', '1.234,05\u00a0€'],
  [14_400, 'en', '€144.00'],
  [-1_240, 'en', '−€12.40'],
])('formats the amount %i in %s as %s', (cents, language, expectedText) => {
  expect(formatAmount(cents, language)).toBe(expectedText);
});

test.each([
  [14_400, '€144'],
  [16_160, '€161.60'],
])('formats the price %i as %s', (cents, expectedText) => {
  expect(formatPrice(cents, 'en')).toBe(expectedText);
});
