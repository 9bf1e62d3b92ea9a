import { reconcilePayment } from '../booking/reconcilePayment';
import type { ServerContext } from '../core/context';
import type { PaymentSubject } from '../providers/paymentProvider';
import { syncSavedCards } from './syncSavedCards';

/** Reads the provider's current state into the customer's cards and booking. Idempotent. */
export async function applyProviderChanges(
  context: ServerContext,
  { userId, bookingId }: PaymentSubject,
): Promise<void> {
  await Promise.all([
    syncSavedCards(context, userId),
    bookingId && reconcilePayment(context, bookingId),
  ]);
}
