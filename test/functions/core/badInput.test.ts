import { isErrorCode, operations } from '@corsia/domain';
import fc from 'fast-check';

import { setUpTestBackend } from '../support/testBackend';
import { SAMPLE_INPUTS } from './sampleInputs';

const backend = setUpTestBackend();

const SEED = 10;
const OVERSIZED_TEXT = 'A'.repeat(1_300_000);

const ARBITRARY_BY_TYPE = {
  array: fc.array(fc.jsonValue({ maxDepth: 1 })),
  boolean: fc.boolean(),
  number: fc.double({ noNaN: true, noDefaultInfinity: true }),
  object: fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 1 })),
  string: fc.string(),
};

/** Path syntax, Firestore's reserved ids, names on `Object.prototype`, a NUL and half a surrogate pair. */
const MALFORMED_TEXTS = [
  ...['', ' ', 'a/b', '..', '__x__', 'x__', '_'],
  ...['constructor', '\0', 'a\ud83d', '<b>&"', '9999-12-31'],
];

/** These take an id that names nothing, because they create the document or have nothing left to do. */
const OPERATIONS_ACCEPTING_UNKNOWN_IDS = [
  ...['saveBranch', 'saveVehicle', 'saveExtra', 'saveReward'],
  ...['removeBranch', 'removeVehicle', 'removeExtra', 'removeReward'],
  'markThreadRead',
  'deleteSavedCard',
];

function getJsonType(value) {
  return Array.isArray(value) ? 'array' : typeof value;
}

/** `value` and everything nested in it. `replace` returns a copy of `value` with that one field replaced. */
function listFields(value, path = 'input') {
  const nestedFields = Object.entries(
    typeof value === 'object' ? (value ?? {}) : {},
  ).flatMap(([key, nestedValue]) =>
    listFields(nestedValue, `${path}.${key}`).map(field => ({
      ...field,
      replace: replacement =>
        Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
          [key]: field.replace(replacement),
        }),
    })),
  );
  return [
    { path, value, replace: replacement => replacement },
    ...nestedFields,
  ];
}

async function getOutcome(operation, input) {
  const token = { email_verified: true, uid: 'customer-1' };
  try {
    await (operations[operation].access === 'agent'
      ? backend.callAsAgent(operation, input)
      : backend.callWithToken(token, operation, input));
    return 'accepted';
  } catch (error) {
    return isErrorCode(error.code) ? 'refused' : String(error);
  }
}

/** Calls every operation with each field replaced in turn, and lists the calls whose outcome is not allowed. */
async function listUnexpectedOutcomes(allowedOutcomes, listReplacements) {
  const fields = Object.entries(SAMPLE_INPUTS).flatMap(([operation, inputs]) =>
    inputs
      .flatMap(input => listFields(input))
      .filter(({ value }) => value !== null)
      .map(field => ({ ...field, operation })),
  );
  const unexpectedOutcomes = [];
  for (const [index, field] of fields.entries()) {
    const generateSamples = (arbitrary, numRuns) =>
      fc.sample(arbitrary, { seed: SEED + index, numRuns });
    for (const replacement of listReplacements(field, generateSamples)) {
      const outcome = await getOutcome(
        field.operation,
        field.replace(replacement),
      );
      if (!allowedOutcomes.includes(outcome)) {
        const preview = JSON.stringify(replacement).slice(0, 40);
        unexpectedOutcomes.push(
          `${field.operation} with ${field.path} = ${preview}: ${outcome}`,
        );
      }
    }
  }
  return unexpectedOutcomes;
}

async function readUpdateTimes() {
  const collections =
    await backend.context.database.firestore.listCollections();
  const snapshots = await Promise.all(
    collections.map(collection => collection.select().get()),
  );
  return snapshots
    .flatMap(snapshot => snapshot.docs)
    .map(({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`);
}

function listWronglyTypedValues({ value }, generateSamples) {
  const otherTypes = Object.entries(ARBITRARY_BY_TYPE)
    .filter(([type]) => type !== getJsonType(value))
    .map(([, arbitrary]) => arbitrary);
  return generateSamples(fc.oneof(...otherTypes), 2);
}

function listOversizedValues({ value }) {
  const valuesByType = {
    array: () => [Array(1_000).fill(value[0])],
    number: () => [1e18, -1e18],
    string: () => [value + OVERSIZED_TEXT],
  };
  return valuesByType[getJsonType(value)]?.() ?? [];
}

function listUnknownIds({ operation, path }, generateSamples) {
  const namesDocument = /(?<!request)Id$|Ids\.\d$|\.id$/.test(path);
  return namesDocument && !OPERATIONS_ACCEPTING_UNKNOWN_IDS.includes(operation)
    ? generateSamples(fc.uuid(), 1)
    : [];
}

function listMalformedValues({ value }, generateSamples) {
  const arbitraryByType = {
    number: fc.oneof(fc.constantFrom(0, -1, 0.5), fc.maxSafeInteger()),
    string: fc.oneof(
      { arbitrary: fc.constantFrom(...MALFORMED_TEXTS), weight: 3 },
      fc.string({ unit: 'binary' }),
    ),
  };
  const arbitrary = arbitraryByType[getJsonType(value)];
  return arbitrary ? generateSamples(arbitrary, 3) : [];
}

beforeEach(() =>
  Promise.all([backend.saveCatalogue(), backend.saveCustomer()]),
);

test('every operation has a sample input', () => {
  expect(Object.keys(SAMPLE_INPUTS).sort()).toEqual(
    Object.keys(operations).sort(),
  );
});

test('every sample input is valid', () => {
  for (const [operation, inputs] of Object.entries(SAMPLE_INPUTS)) {
    for (const input of inputs) {
      const { error } = operations[operation].inputSchema.safeParse(input);
      expect({ operation, error }).toEqual({ operation });
    }
  }
});

test.each([
  ['a wrongly typed field', listWronglyTypedValues],
  ['an oversized field', listOversizedValues],
])(
  'every operation refuses %s and writes nothing',
  async (_, listReplacements) => {
    const updateTimes = await readUpdateTimes();

    expect(await listUnexpectedOutcomes(['refused'], listReplacements)).toEqual(
      [],
    );
    expect(await readUpdateTimes()).toEqual(updateTimes);
  },
);

// A well-formed request counts towards an hourly limit even when it is refused.
test('every operation refuses an id that names nothing and writes only rate counters', async () => {
  const updateTimes = await readUpdateTimes();

  expect(await listUnexpectedOutcomes(['refused'], listUnknownIds)).toEqual([]);
  expect(
    (await readUpdateTimes()).filter(entry => !entry.startsWith('rateLimits/')),
  ).toEqual(updateTimes);
});

// Free text accepts these values, so acceptance is allowed too.
test('no operation fails on a malformed field', async () => {
  expect(
    await listUnexpectedOutcomes(['accepted', 'refused'], listMalformedValues),
  ).toEqual([]);
});

test.each(['unknownOperation', 'constructor', '__proto__', 7, null, undefined])(
  'refuses the operation %j',
  async operation => {
    await expect(
      backend.callAsGuest(operation, {}, { access: 'public' }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  },
);
