import * as z from 'zod';

export const MAX_NAME_LENGTH = 100;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_NOTE_LENGTH = 500;

const MAX_INSTANT_MS = Date.UTC(2100, 0, 1);

/** Safe in a Firestore path, alone or joined to another id by `_`. Firestore reserves ids that start with `__`. */
export const documentIdSchema = z.string().regex(/^(?!__|_$)[\w-]{1,200}$/);

/** Chosen by the client and repeated on a retry, so that the operation takes effect once. */
export const requestIdSchema = z.string().regex(/^(?!__)[\w-]{8,64}$/);

export const instantSchema = z.int().min(0).max(MAX_INSTANT_MS);

/** Matches a surrogate pair, which it captures, or else half of one. */
const SURROGATE_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/** Cutting text inside an emoji leaves half a surrogate pair, which Firestore cannot store. */
function removeLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PATTERN, '$1');
}

/** The base of every free-text field. */
export const textSchema = z.string().overwrite(removeLoneSurrogates).trim();

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return textSchema.min(1, { error: 'required' }).max(maxLength);
}

/** A missing or blank value becomes `null`. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null | undefined> {
  return textSchema
    .max(maxLength)
    .nullish()
    .transform(text => (text === '' ? null : (text ?? null)));
}
