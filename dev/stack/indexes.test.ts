import { findMissingIndexes } from './indexes';

function buildIndex(...fields) {
  return {
    collectionGroup: 'bookings',
    queryScope: 'COLLECTION',
    fields: fields.map(field => {
      const [fieldPath, order = 'ASCENDING'] = field.split(' ');
      return { fieldPath, order };
    }),
  };
}

test('reports an undeclared index without its document id field', () => {
  const usedIndex = buildIndex('userId', 'pickupAt', '__name__');

  expect(findMissingIndexes([usedIndex], [])).toEqual([
    buildIndex('userId', 'pickupAt'),
  ]);
});

test('accepts a declared index whose equality fields are in another order', () => {
  const usedIndex = buildIndex('status', 'userId', 'pickupAt', '__name__');

  expect(
    findMissingIndexes(
      [usedIndex],
      [buildIndex('userId', 'status', 'pickupAt')],
    ),
  ).toEqual([]);
});

test('reports an index that is declared in the opposite direction', () => {
  const usedIndex = buildIndex('userId', 'pickupAt DESCENDING');

  expect(
    findMissingIndexes([usedIndex], [buildIndex('userId', 'pickupAt')]),
  ).toEqual([usedIndex]);
});

test('ignores an equality-only query', () => {
  expect(
    findMissingIndexes([buildIndex('status', 'userId', '__name__')], []),
  ).toEqual([]);
});

test('treats a timestamp in alphabetical position as a range field', () => {
  const usedIndex = buildIndex('flightNumber', 'pickupAt');

  expect(findMissingIndexes([usedIndex], [])).toEqual([usedIndex]);
});
