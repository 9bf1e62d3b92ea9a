import * as z from 'zod';

import {
  createRequiredTextSchema,
  documentIdSchema,
  MAX_NOTE_LENGTH,
} from '../text/fields';

const MAX_LICENCE_NUMBER_LENGTH = 40;

const licenceSchema = z.object({
  number: createRequiredTextSchema(MAX_LICENCE_NUMBER_LENGTH).toUpperCase(),
  /** The last day of validity, `YYYY-MM-DD`. */
  expiryDate: z.iso.date(),
});

const identityDecisionSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('verified'),
    licence: licenceSchema.nullable(),
  }),
  z.object({
    status: z.literal('rejected'),
    reason: createRequiredTextSchema(MAX_NOTE_LENGTH),
  }),
]);
export type IdentityDecision = z.output<typeof identityDecisionSchema>;

/** The input of an agent's decision, and the body of the result callback. */
export const identityResultSchema = z.object({
  checkId: documentIdSchema,
  decision: identityDecisionSchema,
});
export type IdentityResult = z.output<typeof identityResultSchema>;
