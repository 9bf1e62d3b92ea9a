import { formatPhoneNumber, normalizePhoneNumber } from './phoneNumber';

test.each([
  ['02 1234 5678', '+390212345678'],
  ['0039 02 1234 5678', '+390212345678'],
  ['+44 7400 123456', '+447400123456'],
  [' 333-123.4567 ', '+393331234567'],
  ['+1 (212) 555-0123', '+12125550123'],
])('normalizes "%s" to %s', (rawPhoneNumber, expected) => {
  expect(normalizePhoneNumber(rawPhoneNumber)).toBe(expected);
});

test.each(['', '123', 'call 333 123 4567', '+999 1234567'])(
  'refuses "%s"',
  rawPhoneNumber => {
    expect(normalizePhoneNumber(rawPhoneNumber)).toBeNull();
  },
);

test('formats a number in groups', () => {
  expect(formatPhoneNumber('+393330000000')).toBe('+39 333 000 0000');
});
