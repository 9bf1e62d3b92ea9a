import {
  formatAmountText,
  parseAmountCents,
  parseDecimal,
  parseInteger,
} from './numberText';

test.each([
  ['48', 4_800],
  ['48,5', 4_850],
  ['19.99', 1_999],
  ['€ 1.234,56', 123_456],
  ['1,234.56', 123_456],
  ['1.200', 120_000],
])('reads the amount "%s" as %i cents', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

test.each(['', 'ten', '-5', '0.125', '1.2.3', '12,3456'])(
  'refuses the amount "%s"',
  text => {
    expect(parseAmountCents(text)).toBeNaN();
  },
);

test.each(['12500', '12.500', '12,500', ' 12 500 '])(
  'reads the integer "%s"',
  text => {
    expect(parseInteger(text)).toBe(12_500);
  },
);

test('refuses an integer with a fraction', () => {
  expect(parseInteger('12.5')).toBeNaN();
});

test('reads a decimal with a comma', () => {
  expect(parseDecimal('45,4859')).toBe(45.4859);
});

test('writes an Italian amount with a decimal comma', () => {
  expect(formatAmountText(4_850, 'it')).toBe('48,50');
});
