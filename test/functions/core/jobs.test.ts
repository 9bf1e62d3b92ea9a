import { MINUTE_MS } from '@corsia/domain';
import { logger } from 'firebase-functions';

import { processEachDocument } from '../../../functions/src/core/processEach';
import { NOW_MS } from '../../factories/time';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();

test('a job reaches the item behind a full page of items that fail', async () => {
  jest.spyOn(logger, 'error').mockReturnValue();
  const { firestore, getCollection } = backend.context.database;
  const counters = getCollection('rateLimits');
  const batch = firestore.batch();
  for (let index = 0; index <= 100; index++) {
    batch.set(counters.doc(`item-${index}`), { expiresAt: NOW_MS + index });
  }
  await batch.commit();
  const processItem = jest.fn().mockRejectedValue(new Error('item failed'));

  await processEachDocument('job', counters.orderBy('expiresAt'), processItem);

  expect(processItem).toHaveBeenCalledTimes(101);
});

test.each([
  [59, 2],
  [60, 0],
])(
  'after %i minutes the cleanup leaves %i of the two rate counters of a sign-in code',
  async (minutes, counterCount) => {
    await backend.callAsGuest('requestSignInCode', {
      email: 'giulia@example.com',
      language: 'en',
    });
    backend.context.clock.advanceBy(minutes * MINUTE_MS);

    await backend.runJob('deleteExpiredRateLimits');

    expect(await backend.listAll('rateLimits')).toHaveLength(counterCount);
  },
);
