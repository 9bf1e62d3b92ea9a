import { normalizeFlightNumber } from './flight';

test.each([
  ['w6 1234', 'W61234'],
  ['U21234', 'U21234'],
  ['az0611', 'AZ611'],
  [' az-611 ', 'AZ611'],
  ['3o 0457', '3O457'],
  ['ezy 8 ', 'EZY8'],
  ['ba 572a', 'BA572A'],
])('normalizes "%s" to %s', (rawFlightNumber, expected) => {
  expect(normalizeFlightNumber(rawFlightNumber)).toBe(expected);
});

test.each(['', '611', 'AZ', 'AZ0', 'AZ12345', '121234', 'Milano', 'AZ/611'])(
  'rejects "%s"',
  rawFlightNumber => {
    expect(normalizeFlightNumber(rawFlightNumber)).toBeNull();
  },
);
