import {
  assertPickupInBookingWindow,
  calculateQuotePrices,
  MINUTE_MS,
  planTrip,
  type Quote,
  QUOTE_VALIDITY_MINUTES,
  type QuoteOutcome,
  type TransferSearch,
} from '@corsia/domain';

import type { PublicContext } from '../../core/context';
import type { HourlyLimit } from '../../core/rateLimit';
import { saveWithinHourlyLimit } from '../../core/saveWithinHourlyLimit';
import { resolveSearch } from '../addresses/resolveSearch';

const QUOTE_LIMIT: HourlyLimit = {
  name: 'createQuote',
  maxRequestCount: 300,
  errorCode: 'quote_limit_reached',
};

export async function createQuote(
  context: PublicContext,
  input: TransferSearch,
): Promise<QuoteOutcome> {
  const { clientAddress, clock, database, settings, userId } = context;
  const { search, groupReason } = await resolveSearch(input);
  const nowMs = clock.getNowMs();
  const { trip, pickupAt } = planTrip(search, settings.seller.phone);
  assertPickupInBookingWindow(pickupAt, nowMs);
  if (groupReason) {
    return { kind: 'group_request', reason: groupReason };
  }

  const reference = database.getCollection('quotes').doc();
  const quote: Quote = {
    id: reference.id,
    userId,
    search,
    trip,
    pickupAt,
    prices: calculateQuotePrices(search, trip.distanceKm),
    expiresAt: nowMs + QUOTE_VALIDITY_MINUTES * MINUTE_MS,
    bookingId: null,
    groupRequestId: null,
  };
  await saveWithinHourlyLimit(context, QUOTE_LIMIT, userId ?? clientAddress, {
    reference,
    model: quote,
  });
  return { kind: 'quote', quote };
}
