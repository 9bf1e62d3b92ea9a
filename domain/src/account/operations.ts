import * as z from 'zod';

import { defineOperation } from '../api/defineOperation';
import { languageSchema } from '../text/language';
import { emailCodeSchema, emailSchema } from './fields';

export interface CodeDispatch {
  /** A request before this instant sends no new code. */
  resendAt: number;
}

/** Why an account cannot be deleted yet, and the booking that is the cause. */
export interface DeletionBlocker {
  code:
    | 'deletion_active_booking'
    | 'deletion_unpaid_fee'
    | 'deletion_refund_pending';
  bookingId: string;
  reference: string;
}

export const accountOperations = {
  /** The reply is the same whether or not the address has an account. */
  requestSignInCode: defineOperation(
    'public',
    z.object({ email: emailSchema, language: languageSchema }),
  ).withResult<CodeDispatch>(),

  /** Creates the account when the address has none. */
  verifySignInCode: defineOperation(
    'public',
    z.object({
      email: emailSchema,
      code: emailCodeSchema,
      language: languageSchema,
    }),
  ).withResult<{ customToken: string }>(),

  /** Sends a code to the new address. */
  requestEmailChange: defineOperation(
    'customer',
    z.object({ email: emailSchema }),
  ).withResult<CodeDispatch>(),

  /** Firebase ends every session when the address changes; `customToken` starts a new one. */
  confirmEmailChange: defineOperation(
    'customer',
    z.object({ email: emailSchema, code: emailCodeSchema }),
  ).withResult<{ customToken: string }>(),

  checkAccountDeletion: defineOperation('customer', z.object({})).withResult<{
    blocker: DeletionBlocker | null;
  }>(),

  deleteAccount: defineOperation('customer', z.object({})).withResult<null>(),
};

export const ACCOUNT_ERROR_CODES = {
  customer: [
    'code_attempts_exhausted',
    'code_expired',
    'code_incorrect',
    'code_limit_reached',
    'code_malformed',
    'code_not_sent',
    'credentials_incorrect',
    'deletion_active_booking',
    'deletion_refund_pending',
    'deletion_unpaid_fee',
    'email_in_use',
    'email_invalid',
    'email_unchanged',
    'password_incorrect',
    'phone_invalid',
    'profile_incomplete',
    'sign_in_attempts_exhausted',
  ],
  agent: [],
} as const;
