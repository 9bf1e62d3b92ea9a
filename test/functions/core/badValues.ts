import { crc32 } from 'node:zlib';

import fc from 'fast-check';

import { NULLABLE_FIELDS, OPTIONAL_FIELDS } from './sampleInputs';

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
function listFields(value, path) {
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

/** Copies of `input`, each with one field replaced by one of the values that `listValues` returns for it. */
export function listBadCalls({ operation, input }, listValues) {
  return listFields(input, operation)
    .filter(({ value }) => value !== null)
    .flatMap(field => {
      const generateSamples = (arbitrary, numRuns) =>
        fc.sample(arbitrary, { seed: crc32(field.path, SEED), numRuns });
      return listValues({ ...field, operation }, generateSamples).map(
        value => ({
          operation,
          input: field.replace(value),
          description: `${field.path} = ${JSON.stringify(value)?.slice(0, 40)}`,
        }),
      );
    });
}

function matchesField(path, fieldNames) {
  return fieldNames.some(fieldName => `.${path}`.endsWith(`.${fieldName}`));
}

export function listForbiddenNulls({ path }) {
  return matchesField(path, NULLABLE_FIELDS) ? [] : [null];
}

/** JSON omits a field whose value is `undefined`. */
export function listForbiddenOmissions({ path }) {
  return matchesField(path, OPTIONAL_FIELDS) ? [] : [undefined];
}

export function listWronglyTypedValues({ value }, generateSamples) {
  const otherTypes = Object.entries(ARBITRARY_BY_TYPE)
    .filter(([type]) => type !== getJsonType(value))
    .map(([, arbitrary]) => arbitrary);
  return generateSamples(fc.oneof(...otherTypes), 2);
}

export function listOversizedValues({ value }) {
  const valuesByType = {
    array: () => [Array(1_000).fill(value[0])],
    number: () => [1e18, -1e18],
    string: () => [value + OVERSIZED_TEXT],
  };
  return valuesByType[getJsonType(value)]?.() ?? [];
}

export function listUnknownIds({ operation, path }, generateSamples) {
  const namesDocument = /(?<!request)Id$|Ids\.\d$|\.id$/.test(path);
  return namesDocument && !OPERATIONS_ACCEPTING_UNKNOWN_IDS.includes(operation)
    ? generateSamples(fc.uuid(), 1)
    : [];
}

export function listMalformedValues({ value }, generateSamples) {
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
