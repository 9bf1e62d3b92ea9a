import { QueryClient } from '@tanstack/react-query';

import { createFakeFileStorage } from '../../test/fakes/device/createFakeFileStorage';
import { persistQueries } from './persistQueries';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Stores each key as one query of `customer-1`'s client, each newer than the previous one, and restores them. */
async function listRestoredKeys(queryKeys, { isPersisted = true } = {}) {
  const storage = createFakeFileStorage();
  const firstClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, meta: { isPersisted } } },
  });
  await persistQueries(firstClient, storage, 'customer-1').restoration;
  queryKeys.forEach((queryKey, index) =>
    firstClient.setQueryData(queryKey, 'data', { updatedAt: index + 1 }),
  );
  await jest.runAllTimersAsync();

  const secondClient = new QueryClient();
  await persistQueries(secondClient, storage, 'customer-1').restoration;
  return secondClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey);
}

test("stores only the customer's own queries", async () => {
  expect(
    await listRestoredKeys([
      ['branches'],
      ['user', 'customer-1', 'profile'],
      ['user', 'customer-2', 'profile'],
    ]),
  ).toEqual([['user', 'customer-1', 'profile']]);
});

test('stores no query without isPersisted', async () => {
  expect(
    await listRestoredKeys([['user', 'customer-1', 'profile']], {
      isPersisted: false,
    }),
  ).toEqual([]);
});

test('keeps the 150 newest queries', async () => {
  const restoredKeys = await listRestoredKeys(
    Array.from({ length: 160 }, (_, index) => ['user', 'customer-1', index]),
  );

  expect([restoredKeys.length, restoredKeys.at(-1)]).toEqual([
    150,
    ['user', 'customer-1', 10],
  ]);
});
