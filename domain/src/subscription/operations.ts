import * as z from 'zod';

import { defineOperation } from '../api/defineOperation';
import { CENTS_PER_EURO, centsSchema } from '../money';
import { documentIdSchema, requestIdSchema } from '../text';
import type { SubscriptionRequest } from './models';
import { subscriptionTermsSchema } from './terms';

export const subscriptionOperations = {
  submitSubscriptionRequest: defineOperation(
    'customer',
    subscriptionTermsSchema.extend({ requestId: requestIdSchema }),
  ).withResult<SubscriptionRequest>(),
  decideSubscriptionQuote: defineOperation(
    'customer',
    z.object({
      subscriptionRequestId: documentIdSchema,
      decision: z.enum(['accepted', 'declined']),
      /** The fee that the customer saw. The decision is refused if an agent has changed it since. */
      expectedMonthlyFeeCents: centsSchema,
    }),
  ).withResult<SubscriptionRequest>(),

  /** A further answer replaces the previous one, until the customer decides. */
  answerSubscriptionRequest: defineOperation(
    'agent',
    z.object({
      subscriptionRequestId: documentIdSchema,
      monthlyFeeCents: centsSchema.min(CENTS_PER_EURO),
    }),
  ).withResult<SubscriptionRequest>(),
};

export const SUBSCRIPTION_ERROR_CODES = {
  customer: [
    'start_month_unavailable',
    'subscription_quote_changed',
    'subscription_quote_closed',
    'subscription_request_limit_reached',
  ],
  agent: [],
} as const;
