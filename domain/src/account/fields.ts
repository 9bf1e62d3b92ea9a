import * as z from 'zod';

import { createRequiredTextSchema, MAX_NAME_LENGTH } from '../text/fields';
import { MINUTE_MS, SECOND_MS } from '../time/units';
import { normalizePhoneNumber } from './phoneNumber';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_VALIDITY_MINUTES = 10;
export const EMAIL_CODE_VALIDITY_MS = EMAIL_CODE_VALIDITY_MINUTES * MINUTE_MS;
export const EMAIL_CODE_RESEND_DELAY_MS = 60 * SECOND_MS;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const MAX_EMAIL_LENGTH = 254;
const MAX_RAW_PHONE_LENGTH = 40;
const MAX_RAW_CODE_LENGTH = 20;

export const emailSchema = createRequiredTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .pipe(z.email({ error: 'email_invalid' }));

export const emailCodeSchema = z
  .string()
  .max(MAX_RAW_CODE_LENGTH)
  .transform(rawCode => rawCode.replace(/[\s-]/g, ''))
  .pipe(
    z.string().regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), {
      error: 'code_malformed',
    }),
  );

/** Its output is in E.164. */
export const phoneNumberSchema = createRequiredTextSchema(MAX_RAW_PHONE_LENGTH)
  .transform(normalizePhoneNumber)
  .pipe(z.string({ error: 'phone_invalid' }));

export const currentPasswordSchema = z.string().min(1, { error: 'required' });
export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

/** The customer writes these fields directly, so firestore.rules holds the same bounds. */
export const personalDetailsSchema = z.object({
  firstName: createRequiredTextSchema(MAX_NAME_LENGTH),
  lastName: createRequiredTextSchema(MAX_NAME_LENGTH),
  phone: phoneNumberSchema,
});
export type PersonalDetails = z.output<typeof personalDetailsSchema>;
