import {
  type Booking,
  type DeclineReason,
  getDefaultCaptureDeadlineAt,
  type Payment,
} from '@corsia/domain';

import type { PaymentIntent } from '../../providers/paymentProvider';
import {
  addSettlement,
  isAbandoned,
  isOutstanding,
  requirePayment,
  updatePayment,
} from './payments';
import { createSystemOrigin, markConfirmed } from './transitions';

export interface IntentResult {
  paymentId: string;
  intent: PaymentIntent;
  /** The page on which the customer could complete the intent. */
  pageUrl: string;
}

function isAwaitedAttempt(booking: Booking, payment: Payment): boolean {
  return booking.status === 'pending_payment' && !isAbandoned(payment);
}

function applyDecline(
  booking: Booking,
  payment: Payment,
  declineReason: DeclineReason,
): Booking {
  const declined = updatePayment(booking, payment.id, { declineReason });
  return isAwaitedAttempt(booking, payment)
    ? { ...declined, declineReason, paymentPageUrl: null }
    : declined;
}

function applyAuthorization(
  booking: Booking,
  payment: Payment,
  intent: PaymentIntent,
  nowMs: number,
): Booking {
  const authorized = updatePayment(booking, payment.id, {
    status: 'authorized',
    captureDeadlineAt:
      intent.captureDeadlineAt ?? getDefaultCaptureDeadlineAt(nowMs),
  });
  if (isAwaitedAttempt(booking, payment)) {
    return markConfirmed(
      { ...authorized, tripPaymentId: payment.id, card: intent.card },
      createSystemOrigin(nowMs),
    );
  }
  return booking.cancellationReason === 'payment_expired'
    ? { ...authorized, lateAuthorizationCents: payment.amountCents }
    : authorized;
}

function applyOpenIntent(
  booking: Booking,
  payment: Payment,
  { intent, pageUrl }: IntentResult,
  nowMs: number,
): Booking {
  if (intent.state === 'authorized') {
    return applyAuthorization(booking, payment, intent, nowMs);
  }
  if (intent.state === 'declined') {
    return applyDecline(
      booking,
      payment,
      intent.declineReason ?? 'card_declined',
    );
  }
  // The customer is not present to pass 3-D Secure for a deposit or a later charge.
  if (intent.state === 'requires_action' && payment.purpose !== 'trip') {
    return applyDecline(booking, payment, 'authentication_failed');
  }
  // Only an outcome clears the URL, so that a poll never closes a page that the customer is using.
  const needsCustomer =
    intent.state === 'requires_action' || payment.cardProviderRef === null;
  return needsCustomer && isAwaitedAttempt(booking, payment)
    ? { ...booking, paymentPageUrl: pageUrl }
    : booking;
}

function applyCancellation(booking: Booking, payment: Payment): Booking {
  const voided = updatePayment(booking, payment.id, { status: 'voided' });
  return isAwaitedAttempt(booking, payment)
    ? applyDecline(voided, payment, 'card_declined')
    : voided;
}

/** The items come from the action, because `dueItems` may have changed during the provider call. */
function applyCapture(
  booking: Booking,
  payment: Payment,
  nowMs: number,
): Booking {
  const action = booking.pendingPaymentAction;
  if (action?.kind !== 'capture' || action.paymentId !== payment.id) {
    return booking;
  }
  return addSettlement(
    updatePayment(booking, payment.id, { status: 'captured' }),
    {
      id: payment.id,
      kind: 'charge',
      method: payment.method,
      items: action.items,
      refundedSettlementId: null,
      settledAt: nowMs,
    },
  );
}

/** Results arrive repeatedly and in any order, so a payment's status only moves forward. */
export function applyIntent(
  booking: Booking,
  result: IntentResult,
  nowMs: number,
): Booking {
  const { intent, paymentId } = result;
  const payment = requirePayment(booking, paymentId);
  // Parallel runs can each create an intent. Only the one that is stored first is ever paid.
  const isStoredIntent = (payment.intentId ?? intent.id) === intent.id;
  if (!isStoredIntent || !isOutstanding(payment)) {
    return booking;
  }

  const linked = updatePayment(booking, paymentId, {
    intentId: intent.id,
    isConfirmed: payment.isConfirmed || intent.state !== 'pending',
  });
  if (intent.state === 'cancelled') {
    return applyCancellation(linked, payment);
  }
  if (intent.state === 'captured') {
    return applyCapture(linked, payment, nowMs);
  }
  return payment.status === 'open'
    ? applyOpenIntent(linked, payment, result, nowMs)
    : linked;
}
