import { AGENT_ERROR_CODES } from '@corsia/domain';

import { resources } from './resources';

function listPlaceholders(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value.match(/{{\w+}}/g)?.sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('Italian has the keys and placeholders of English', () => {
  expect(listPlaceholders(resources.it.translation)).toEqual(
    listPlaceholders(resources.en.translation),
  );
});

test('every agent error code has a message', () => {
  expect(
    AGENT_ERROR_CODES.filter(
      code => !(code in resources.en.translation.errors),
    ),
  ).toEqual([]);
});
