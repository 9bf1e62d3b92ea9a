import {
  assertPickupInBookingWindow,
  GROUP_QUOTE_VALIDITY_HOURS,
  type GroupRequest,
  HOUR_MS,
  MIN_LEAD_HOURS,
  type ParsedInput,
} from '@corsia/domain';

import type { ServerContext } from '../../core/context';
import { requireData } from '../../core/database';
import { notifyCustomer } from '../../notifications/notifyCustomer';
import { withdrawAnswer } from './withdrawAnswer';

export async function answerGroupRequest(
  context: ServerContext,
  {
    groupRequestId,
    vehicleClass,
    totalCents,
  }: ParsedInput<'answerGroupRequest'>,
): Promise<GroupRequest> {
  const { clock, database } = context;
  const nowMs = clock.getNowMs();
  const requestReference = database.getReference(
    'groupRequests',
    groupRequestId,
  );
  const quoteReference = database.getCollection('quotes').doc();
  const quoteId = quoteReference.id;

  const answeredRequest = await database.runTransaction(async transaction => {
    const request = requireData(await transaction.get(requestReference));
    const { userId, search, trip, pickupAt } = request;
    await withdrawAnswer(context, transaction, request);
    assertPickupInBookingWindow(pickupAt, nowMs);

    const expiresAt = Math.min(
      nowMs + GROUP_QUOTE_VALIDITY_HOURS * HOUR_MS,
      pickupAt - MIN_LEAD_HOURS * HOUR_MS,
    );
    const nextRequest = {
      ...request,
      status: 'quoted' as const,
      answer: { quoteId, vehicleClass, totalCents, expiresAt },
    };
    transaction.set(requestReference, nextRequest);
    transaction.create(quoteReference, {
      id: quoteId,
      userId,
      search,
      trip,
      pickupAt,
      prices: { [vehicleClass]: totalCents },
      expiresAt,
      bookingId: null,
      groupRequestId,
    });
    return nextRequest;
  });

  await notifyCustomer(context, {
    id: `${quoteId}-group-quote`,
    userId: answeredRequest.userId,
    card: {
      kind: 'group_quote',
      quoteId,
      totalCents,
      expiresAt: answeredRequest.answer.expiresAt,
    },
  });
  return answeredRequest;
}
