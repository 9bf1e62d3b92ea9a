import { documentIdSchema, textSchema } from './fields';

test.each(['__x__', '_', 'a/b', '..'])('%j is not a document id', id => {
  expect(documentIdSchema.safeParse(id).success).toBe(false);
});

test('free text loses the half of an emoji that a length limit cut', () => {
  expect(textSchema.parse('Ciao \ud83d')).toBe('Ciao');
});

test('free text keeps a whole emoji', () => {
  expect(textSchema.parse('Ciao 🚗')).toBe('Ciao 🚗');
});
