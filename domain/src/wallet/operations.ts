import * as z from 'zod';

import { defineOperation } from '../api/defineOperation';
import { documentIdSchema, languageSchema } from '../text';

const savedCardTargetSchema = z.object({ savedCardId: documentIdSchema });

export const walletOperations = {
  /** The card is saved when the customer completes the page. */
  startCardSetup: defineOperation(
    'customer',
    z.object({ language: languageSchema }),
  ).withResult<{ paymentPageUrl: string }>(),
  setDefaultCard: defineOperation(
    'customer',
    savedCardTargetSchema,
  ).withResult<null>(),
  deleteSavedCard: defineOperation(
    'customer',
    savedCardTargetSchema,
  ).withResult<null>(),
};

export const WALLET_ERROR_CODES = {
  customer: [
    'card_needed_for_rental',
    'too_many_card_setups',
    'too_many_saved_cards',
  ],
  agent: [],
} as const;
