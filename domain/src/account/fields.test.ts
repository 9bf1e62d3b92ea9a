import { parseInput } from '../api';
import {
  emailCodeSchema,
  emailSchema,
  newPasswordSchema,
  personalDetailsSchema,
  phoneNumberSchema,
} from './fields';

test('an email loses its case and surrounding spaces', () => {
  expect(parseInput(emailSchema, ' Giulia@Example.COM ')).toBe(
    'giulia@example.com',
  );
});

test.each(['012345', '012 345', ' 012-345\n'])(
  'the code %j keeps its leading zero',
  rawCode => {
    expect(parseInput(emailCodeSchema, rawCode)).toBe('012345');
  },
);

test('a password keeps its spaces', () => {
  expect(parseInput(newPasswordSchema, ' 123456 ')).toBe(' 123456 ');
});

test('personal details are normalized, and names keep their accents', () => {
  expect(
    parseInput(personalDetailsSchema, {
      firstName: ' Niccolò ',
      lastName: "D'Alò",
      phone: '02 1234 5678',
    }),
  ).toEqual({
    firstName: 'Niccolò',
    lastName: "D'Alò",
    phone: '+390212345678',
  });
});

test.each([
  ['an empty email', 'required', emailSchema, ' '],
  ['an email without a domain', 'email_invalid', emailSchema, 'giulia@'],
  ['a code of five digits', 'code_malformed', emailCodeSchema, '12345'],
  ['an incomplete phone number', 'phone_invalid', phoneNumberSchema, '333'],
  ['a password of 7 characters', 'too_short', newPasswordSchema, 'a'.repeat(7)],
  [
    'a password of 129 characters',
    'too_long',
    newPasswordSchema,
    'a'.repeat(129),
  ],
])('%s is refused as %s', (_description, code, schema, input) => {
  expect(() => parseInput(schema, input)).toThrow(
    expect.objectContaining({ code }),
  );
});
