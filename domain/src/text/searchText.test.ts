import { normalizeSearchText } from './searchText';

test.each([
  ['Forlì', 'forli'],
  ["  Sant'Agnello ", 'sant agnello'],
  ['MILANO-Centrale', 'milano centrale'],
])('normalizes %s to %s', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
