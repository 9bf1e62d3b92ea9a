import { ApiError, type ParsedInput, type Quote } from '@corsia/domain';

import type { PublicContext } from '../../core/context';

/** An unclaimed quote is readable by whoever holds its random id, as a guest does. */
export async function getQuote(
  { database, userId }: PublicContext,
  { quoteId }: ParsedInput<'getQuote'>,
): Promise<Quote> {
  const quote = (await database.getReference('quotes', quoteId).get()).data();
  if (!quote || (quote.userId !== null && quote.userId !== userId)) {
    throw new ApiError('not_found', `quote ${quoteId} does not exist`);
  }
  return quote;
}
