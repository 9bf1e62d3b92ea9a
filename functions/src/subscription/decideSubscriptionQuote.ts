import {
  ApiError,
  type ParsedInput,
  type SubscriptionRequest,
} from '@corsia/domain';

import type { CustomerContext } from '../core/context';
import { requireOwnedData } from '../core/database';

export function decideSubscriptionQuote(
  { database, user }: CustomerContext,
  {
    subscriptionRequestId,
    decision,
    expectedMonthlyFeeCents,
  }: ParsedInput<'decideSubscriptionQuote'>,
): Promise<SubscriptionRequest> {
  const reference = database.getReference(
    'subscriptionRequests',
    subscriptionRequestId,
  );

  return database.runTransaction(async transaction => {
    const request = requireOwnedData(await transaction.get(reference), user.id);
    if (request.status === decision) {
      return request;
    }
    if (request.status !== 'quoted') {
      throw new ApiError(
        'subscription_quote_closed',
        `status must be quoted, but subscription request ${request.id} is ${request.status}`,
      );
    }
    if (request.monthlyFeeCents !== expectedMonthlyFeeCents) {
      throw new ApiError(
        'subscription_quote_changed',
        `expectedMonthlyFeeCents must be ${request.monthlyFeeCents}, received ${expectedMonthlyFeeCents}`,
        { monthlyFeeCents: request.monthlyFeeCents },
      );
    }
    const decidedRequest = { ...request, status: decision };
    transaction.set(reference, decidedRequest);
    return decidedRequest;
  });
}
