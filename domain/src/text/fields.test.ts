import { textSchema } from './fields';

test('free text loses the half of an emoji that a length limit cut', () => {
  expect(textSchema.parse('Ciao \ud83d')).toBe('Ciao');
});

test('free text keeps a whole emoji', () => {
  expect(textSchema.parse('Ciao 🚗')).toBe('Ciao 🚗');
});
