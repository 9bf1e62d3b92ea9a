import {
  createDayQuery,
  createFilteredQuery,
  createSearchQuery,
} from './queries';

test.each([
  [' #k7m-2qx ', ['reference', '==', 'K7M2QX']],
  [
    ' Giulia.Rossi@Example.com',
    ['customer.email', '==', 'giulia.rossi@example.com'],
  ],
  ['333 123-4567', ['customer.phone', '==', '+393331234567']],
  ['0039 333 1234567', ['customer.phone', '==', '+393331234567']],
])('normalizes the search text "%s"', (text, expectedFilter) => {
  expect(createSearchQuery(text).filters).toEqual([expectedFilter]);
});

test('has no query for text that is no reference, email or phone', () => {
  expect(createSearchQuery('Giulia Rossi')).toBeNull();
});

test('covers the 25 hours of the day on which summer time ends', () => {
  expect(
    createDayQuery('pickupAt', Date.parse('2027-10-31T12:00Z')).filters,
  ).toEqual([
    ['pickupAt', '>=', new Date('2027-10-30T22:00Z')],
    ['pickupAt', '<', new Date('2027-10-31T23:00Z')],
  ]);
});

test('includes the chosen date when it lists backwards', () => {
  const query = createFilteredQuery({
    type: 'rental',
    status: 'all',
    direction: 'until',
    dateMs: Date.parse('2027-01-10T12:00Z'),
  });

  expect(query.filters).toEqual([
    ['type', '==', 'rental'],
    ['pickupAt', '<', new Date('2027-01-10T23:00Z')],
  ]);
});
