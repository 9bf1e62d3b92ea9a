import type { Booking, Payment } from '@corsia/domain';
import { logger } from 'firebase-functions/logger';

import type { ServerContext } from '../core/context';
import { redactError } from '../core/redactError';
import type { PaymentIntent } from '../providers/paymentProvider';
import { createPaymentPageUrl } from '../wallet/paymentSession';
import { syncSavedCards } from '../wallet/syncSavedCards';
import { applyIntent } from './state/applyIntent';
import { applyRefundResult } from './state/refunds';

/** Applies a provider's reply to the booking as it is by then, which may differ from before the call. */
export type BookingUpdate = (booking: Booking, nowMs: number) => Booking;

export function createIntentUpdate(
  { settings }: ServerContext,
  { id: paymentId, method, shouldSaveCard }: Payment,
  intent: PaymentIntent,
): BookingUpdate {
  return (booking, nowMs) => {
    const pageUrl = createPaymentPageUrl(settings, {
      intentId: intent.id,
      method,
      shouldSaveCard,
      language: booking.language,
    });
    return applyIntent(booking, { paymentId, intent, pageUrl }, nowMs);
  };
}

/** A failure must not keep a paid booking waiting until it expires. The next synchronization stores the card. */
async function storeNewCard(
  context: ServerContext,
  userId: string,
): Promise<void> {
  try {
    await syncSavedCards(context, userId);
  } catch (error) {
    logger.warn('saved cards were not synchronized', {
      userId,
      ...redactError(error),
    });
  }
}

/** Reads each payment and refund whose state can change with no call of ours. */
export async function readProviderUpdates(
  context: ServerContext,
  { payments, refunds, userId }: Booking,
): Promise<BookingUpdate[]> {
  const { paymentProvider } = context;
  const updates: BookingUpdate[] = [];

  for (const payment of payments) {
    if (payment.status === 'open' && payment.intentId !== null) {
      const intent = await paymentProvider.getStatus(payment.intentId);
      if (intent.state === 'authorized' && payment.shouldSaveCard) {
        await storeNewCard(context, userId);
      }
      updates.push(createIntentUpdate(context, payment, intent));
    }
  }
  for (const refund of refunds) {
    if (refund.status === 'pending' && refund.providerRefundId !== null) {
      const result = await paymentProvider.getRefund(refund.providerRefundId);
      updates.push((booking, nowMs) =>
        applyRefundResult(booking, refund, result, nowMs),
      );
    }
  }
  return updates;
}
