import {
  ApiError,
  calculateMonthlyFee,
  listStartMonths,
  type ParsedInput,
  type SubscriptionRequest,
} from '@corsia/domain';

import {
  assertProfileComplete,
  copyCustomerContact,
} from '../account/customerContact';
import type { CustomerContext } from '../core/context';
import { createIfAbsent } from '../core/createIfAbsent';
import { requireData } from '../core/database';
import { consumeHourlyLimit, type HourlyLimit } from '../core/rateLimit';

const SUBSCRIPTION_REQUEST_LIMIT: HourlyLimit = {
  name: 'submitSubscriptionRequest',
  maxRequestCount: 10,
  errorCode: 'subscription_request_limit_reached',
};

export async function submitSubscriptionRequest(
  context: CustomerContext,
  { requestId, ...terms }: ParsedInput<'submitSubscriptionRequest'>,
): Promise<SubscriptionRequest> {
  const { clock, database, user } = context;
  assertProfileComplete(user);
  const nowMs = clock.getNowMs();
  const startMonths = listStartMonths(nowMs);
  if (!startMonths.includes(terms.startMonth)) {
    throw new ApiError(
      'start_month_unavailable',
      `startMonth must be one of ${startMonths.join(', ')}, received ${terms.startMonth}`,
    );
  }
  await consumeHourlyLimit(context, SUBSCRIPTION_REQUEST_LIMIT, user.id);

  const reference = database.getReference(
    'subscriptionRequests',
    `${user.id}_${requestId}`,
  );
  await createIfAbsent(reference, {
    ...terms,
    id: reference.id,
    userId: user.id,
    customer: copyCustomerContact(user),
    monthlyFeeCents: calculateMonthlyFee(terms),
    quoteCount: 0,
    status: 'requested',
    createdAt: nowMs,
  });
  return requireData(await reference.get());
}
