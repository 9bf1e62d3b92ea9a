import * as z from 'zod';

const MAX_DISCOUNT_CODE_LENGTH = 40;

/** Accepts any case, with spaces or hyphens, as a code is typed or pasted. */
export const discountCodeSchema = z
  .string()
  .max(MAX_DISCOUNT_CODE_LENGTH)
  .transform(code => code.replace(/[\s-]/g, '').toUpperCase());
