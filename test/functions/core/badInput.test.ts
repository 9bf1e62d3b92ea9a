import { isDeepStrictEqual } from 'node:util';

import { isErrorCode, operations } from '@corsia/domain';

import { handlers } from '../../../functions/src/features';
import { CUSTOMER_ID } from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';
import {
  listBadCalls,
  listForbiddenNulls,
  listForbiddenOmissions,
  listMalformedValues,
  listOversizedValues,
  listUnknownIds,
  listWronglyTypedValues,
} from './badValues';
import { resetToSampleDocuments } from './sampleDocuments';
import { SAMPLE_INPUTS } from './sampleInputs';

const backend = setUpTestBackend();

const SAMPLES = Object.entries(SAMPLE_INPUTS).flatMap(([operation, inputs]) =>
  inputs.map(input => ({ operation, input })),
);

/** Resolves to `accepted`, `refused by validation`, `refused by the handler`, or the text of an untyped error. */
async function getOutcome({ operation, input }) {
  const handler = jest.spyOn(handlers, operation);
  try {
    await (operations[operation].access === 'agent'
      ? backend.callAsAgent(operation, input)
      : backend.callAsCustomer(CUSTOMER_ID, operation, input));
    return 'accepted';
  } catch (error) {
    // A client reports a malformed refusal as `server_unreachable`.
    if (!isErrorCode(error.code) || error.code === 'server_unreachable') {
      return String(error);
    }
    return handler.mock.calls.length === 0
      ? 'refused by validation'
      : 'refused by the handler';
  } finally {
    handler.mockRestore();
  }
}

/** Omits the rate counters, because a request that passes validation counts even when it is refused. */
async function readUpdateTimes() {
  const collections =
    await backend.context.database.firestore.listCollections();
  const snapshots = await Promise.all(
    collections
      .filter(({ id }) => id !== 'rateLimits')
      .map(collection => collection.select().get()),
  );
  return Object.fromEntries(
    snapshots
      .flatMap(snapshot => snapshot.docs)
      .map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()]),
  );
}

/** The calls run in sequence, because they share the spy on the operation's handler. */
async function listValidationFailures(operation, listValues) {
  const calls = SAMPLE_INPUTS[operation].flatMap(input =>
    listBadCalls({ operation, input }, listValues),
  );
  const failures = [];
  for (const call of calls) {
    const outcome = await getOutcome(call);
    if (outcome !== 'refused by validation') {
      failures.push(`${call.description}: ${outcome}`);
    }
  }
  return failures;
}

/** Makes each call on the sample documents. Lists those whose outcome is not allowed, and the refusals that wrote. */
async function listFailures(calls, allowedOutcomes) {
  const failures = [];
  let updateTimes = null;
  for (const call of calls) {
    updateTimes ??= await resetToSampleDocuments(backend, call.operation);
    const outcome = await getOutcome(call);
    if (!allowedOutcomes.includes(outcome)) {
      failures.push(`${call.description}: ${outcome}`);
    }
    if (
      outcome === 'refused by the handler' &&
      !isDeepStrictEqual(await readUpdateTimes(), updateTimes)
    ) {
      failures.push(`${call.description}: refused after a write`);
    }
    if (outcome === 'accepted') {
      updateTimes = null;
    }
  }
  return failures;
}

test('every operation has a sample input', () => {
  expect(Object.keys(SAMPLE_INPUTS).sort()).toEqual(
    Object.keys(operations).sort(),
  );
});

test.each([
  ['a wrongly typed field', listWronglyTypedValues],
  ['an oversized field', listOversizedValues],
  ['null in a field that is not nullable', listForbiddenNulls],
  ['a missing required field', listForbiddenOmissions],
])('validation refuses %s and nothing is written', async (_, listValues) => {
  await backend.saveCustomer();
  const updateTimes = await readUpdateTimes();

  const failures = await Promise.all(
    Object.keys(SAMPLE_INPUTS).map(operation =>
      listValidationFailures(operation, listValues),
    ),
  );

  expect(failures.flat()).toEqual([]);
  expect(await readUpdateTimes()).toEqual(updateTimes);
});

test('every operation accepts its sample inputs', async () => {
  for (const sample of SAMPLES) {
    await resetToSampleDocuments(backend, sample.operation);

    expect([sample.operation, await getOutcome(sample)]).toEqual([
      sample.operation,
      'accepted',
    ]);
  }
});

test('every handler refuses an id that names nothing, with no write', async () => {
  for (const sample of SAMPLES) {
    const calls = listBadCalls(sample, listUnknownIds);

    expect(await listFailures(calls, ['refused by the handler'])).toEqual([]);
  }
});

// Free text accepts these values, so acceptance is allowed too.
test('every operation accepts a malformed field, or refuses it with no write', async () => {
  for (const sample of SAMPLES) {
    const calls = listBadCalls(sample, listMalformedValues);

    expect(
      await listFailures(calls, [
        'accepted',
        'refused by validation',
        'refused by the handler',
      ]),
    ).toEqual([]);
  }
});

test.each(['unknownOperation', 'constructor', '__proto__', 7, null, undefined])(
  'refuses the operation %j',
  async operation => {
    await expect(
      backend.callAsGuest(operation, {}, { access: 'public' }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  },
);
