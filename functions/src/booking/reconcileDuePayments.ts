import type { ServerContext } from '../core/context';
import { listDocuments } from '../core/database';
import { processEach } from '../core/processEach';
import { reconcilePayment } from './reconcilePayment';

const MAX_BOOKINGS_PER_RUN = 200;

/** Expires unpaid bookings, captures authorizations before they lapse, and finishes interrupted steps. */
export async function reconcileDuePayments(
  context: ServerContext,
): Promise<void> {
  const bookings = await listDocuments(
    context.database
      .getCollection('bookings')
      .where('nextReconciliationAt', '<=', new Date(context.clock.getNowMs()))
      .orderBy('nextReconciliationAt')
      .limit(MAX_BOOKINGS_PER_RUN),
  );
  // Each booking is read again, because it may change while earlier ones are processed.
  await processEach('reconcileDuePayments', bookings, ({ id }) =>
    reconcilePayment(context, id),
  );
}
