import { ApiError, type GroupRequest, type Quote } from '@corsia/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../../core/context';
import { encodeChanges } from '../../core/database';

/** Expires the quote of an open request. Refuses a request that is closed, or whose quote a booking holds. */
export async function withdrawAnswer(
  { clock, database }: ServerContext,
  transaction: Transaction,
  { id, status, answer }: GroupRequest,
): Promise<void> {
  const quoteSnapshot =
    answer &&
    (await transaction.get(database.getReference('quotes', answer.quoteId)));
  if (
    status === 'closed' ||
    status === 'booked' ||
    quoteSnapshot?.data()?.bookingId
  ) {
    throw new ApiError(
      'group_request_closed',
      `group request ${id} is closed or booked`,
    );
  }
  if (quoteSnapshot?.exists) {
    transaction.update(
      quoteSnapshot.ref,
      encodeChanges<Quote>({ expiresAt: clock.getNowMs() }),
    );
  }
}
