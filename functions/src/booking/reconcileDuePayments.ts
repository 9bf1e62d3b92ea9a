import type { ServerContext } from '../core/context';
import { processEachDocument } from '../core/processEach';
import { reconcilePayment } from './reconcilePayment';

/** Expires unpaid bookings, captures authorizations before they lapse, and finishes interrupted steps. */
export function reconcileDuePayments(context: ServerContext): Promise<void> {
  const dueBookings = context.database
    .getCollection('bookings')
    .where('nextReconciliationAt', '<=', new Date(context.clock.getNowMs()))
    .orderBy('nextReconciliationAt');
  // Each booking is read again, because it may change while earlier ones are processed.
  return processEachDocument('reconcileDuePayments', dueBookings, ({ id }) =>
    reconcilePayment(context, id),
  );
}
