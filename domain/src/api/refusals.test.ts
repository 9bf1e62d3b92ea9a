import * as z from 'zod';

import { createRequiredTextSchema } from '../text';
import { convertCallableError, parseInput } from './refusals';

const schema = z.object({ name: createRequiredTextSchema(5) });

test('returns the normalized input', () => {
  expect(parseInput(schema, { name: ' Ada ' })).toEqual({ name: 'Ada' });
});

test.each([
  ['  ', { code: 'required', details: { field: 'name' } }],
  ['Adelaide', { code: 'too_long', details: { field: 'name', maxLength: 5 } }],
  [7, { code: 'invalid_input', details: { field: 'name' } }],
])('refuses the name %p with a typed code', (name, expectedRefusal) => {
  expect(() => parseInput(schema, { name })).toThrow(
    expect.objectContaining(expectedRefusal),
  );
});

test('reads the refusal of a callable error', () => {
  const error = Object.assign(new Error('missing'), {
    details: { code: 'not_found', details: {} },
  });

  expect(convertCallableError(error).code).toBe('not_found');
});

test('reports a callable error without a refusal as server_unreachable', () => {
  expect(convertCallableError(new Error('deadline-exceeded')).code).toBe(
    'server_unreachable',
  );
});
