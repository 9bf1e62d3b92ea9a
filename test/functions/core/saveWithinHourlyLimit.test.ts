import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@corsia/domain';

import { consumeHourlyLimit } from '../../../functions/src/core/rateLimit';
import { saveWithinHourlyLimit } from '../../../functions/src/core/saveWithinHourlyLimit';
import { buildQuote } from '../../factories/transfer';
import { listOutcomes } from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';

const LIMIT = {
  name: 'test',
  maxRequestCount: 2,
  errorCode: 'quote_limit_reached',
};
const REFUSAL = { code: 'quote_limit_reached', details: { limit: 2 } };

const backend = setUpTestBackend();
let subject;

beforeEach(() => {
  subject = randomUUID();
});

function saveQuote() {
  const quote = buildQuote({ id: randomUUID() });
  return saveWithinHourlyLimit(backend.context, LIMIT, subject, {
    reference: backend.context.database.getReference('quotes', quote.id),
    model: quote,
  });
}

test('stores no document past the limit', async () => {
  await saveQuote();
  await saveQuote();

  await expect(saveQuote()).rejects.toMatchObject(REFUSAL);
  expect(await backend.listAll('quotes')).toHaveLength(2);
});

test('counts a request that another instance served', async () => {
  await saveQuote();
  await consumeHourlyLimit(backend.context, LIMIT, subject);

  await expect(saveQuote()).rejects.toMatchObject(REFUSAL);
});

test('stores the document when another instance created the counter', async () => {
  await consumeHourlyLimit(backend.context, LIMIT, subject);

  await saveQuote();

  expect(await backend.listAll('quotes')).toHaveLength(1);
});

test('stays within the limit under parallel requests', async () => {
  await listOutcomes(Array.from({ length: 6 }, saveQuote));

  // The second request can be refused too, when it reads the counter after later ones.
  expect([1, 2]).toContain((await backend.listAll('quotes')).length);
});

test('accepts requests again in the next hour', async () => {
  await saveQuote();
  await saveQuote();
  backend.context.clock.advanceBy(HOUR_MS);

  await saveQuote();

  expect(await backend.listAll('quotes')).toHaveLength(3);
});
