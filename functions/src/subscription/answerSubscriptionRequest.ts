import {
  ApiError,
  type ParsedInput,
  type SubscriptionRequest,
} from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { requireData } from '../core/database';
import { notifyCustomer } from '../notifications/notifyCustomer';

export async function answerSubscriptionRequest(
  context: ServerContext,
  {
    subscriptionRequestId,
    monthlyFeeCents,
  }: ParsedInput<'answerSubscriptionRequest'>,
): Promise<SubscriptionRequest> {
  const { database } = context;
  const reference = database.getReference(
    'subscriptionRequests',
    subscriptionRequestId,
  );

  const quotedRequest = await database.runTransaction(async transaction => {
    const request = requireData(await transaction.get(reference));
    if (request.status === 'accepted' || request.status === 'declined') {
      throw new ApiError(
        'subscription_quote_closed',
        `subscription request ${request.id} is already ${request.status}`,
      );
    }
    const isRepeatedAnswer =
      request.status === 'quoted' &&
      request.monthlyFeeCents === monthlyFeeCents;
    if (isRepeatedAnswer) {
      return request;
    }
    const nextRequest: SubscriptionRequest = {
      ...request,
      status: 'quoted',
      monthlyFeeCents,
      quoteCount: request.quoteCount + 1,
    };
    transaction.set(reference, nextRequest);
    return nextRequest;
  });

  await notifyCustomer(context, {
    id: `${subscriptionRequestId}-quote-${quotedRequest.quoteCount}`,
    userId: quotedRequest.userId,
    card: {
      kind: 'subscription_quote',
      subscriptionRequestId,
      monthlyFeeCents,
      months: quotedRequest.months,
    },
  });
  return quotedRequest;
}
