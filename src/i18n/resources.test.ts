import { CUSTOMER_ERROR_CODES } from '@corsia/domain';

import { resources } from './resources';

function listEntries(table, prefix = '') {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(table) {
  return listEntries(table)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(table) {
  const placeholders = listEntries(table).flatMap(([key, text]) =>
    (text.match(/{{(?!count}})\w+/g) ?? []).map(name => `${key} ${name}`),
  );
  return [...new Set(placeholders)].sort();
}

test('Italian has the same keys as English', () => {
  expect(listKeys(resources.it)).toEqual(listKeys(resources.en));
});

test('Italian has the same placeholders as English', () => {
  expect(listPlaceholders(resources.it)).toEqual(
    listPlaceholders(resources.en),
  );
});

test('every error code that a customer can get has a message', () => {
  const { errors } = resources.en;

  expect(
    CUSTOMER_ERROR_CODES.filter(
      code => !errors[code] && !errors[`${code}_other`],
    ),
  ).toEqual([]);
});
