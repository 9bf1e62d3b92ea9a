import {
  type Booking,
  HOUR_MS,
  MINUTE_MS,
  type Payment,
  type PaymentAction,
  type Refund,
} from '@corsia/domain';

import { isAbandoned, isOutstanding, requirePayment } from './payments';
import { findEarlyCaptureAt } from './transitions';

/** A void comes last, because an intent that is still processing cannot be cancelled and would block the rest. */
const ACTION_PRIORITY: PaymentAction['kind'][] = [
  'create',
  'confirm',
  'capture',
  'refund',
  'void',
];

const MIN_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
const REFUND_POLL_INTERVAL_MS = HOUR_MS;

function findPaymentAction(payment: Payment): PaymentAction | null {
  const paymentId = payment.id;
  if (!isOutstanding(payment)) {
    return null;
  }
  if (isAbandoned(payment)) {
    return { kind: 'void', paymentId };
  }
  if (payment.status === 'authorized') {
    return payment.dueItems
      ? { kind: 'capture', paymentId, items: payment.dueItems }
      : null;
  }
  if (payment.intentId === null) {
    return { kind: 'create', paymentId };
  }
  return payment.cardProviderRef !== null && !payment.isConfirmed
    ? { kind: 'confirm', paymentId }
    : null;
}

function findRefundAction(refund: Refund): PaymentAction | null {
  return refund.status === 'pending' && refund.providerRefundId === null
    ? { kind: 'refund', refundId: refund.id }
    : null;
}

export function planPaymentAction(booking: Booking): PaymentAction | null {
  // A capture may have reached the provider already, and only the same amount is safe to repeat.
  const current = booking.pendingPaymentAction;
  if (
    current?.kind === 'capture' &&
    isOutstanding(requirePayment(booking, current.paymentId))
  ) {
    return current;
  }

  const getPriority = (action: PaymentAction): number =>
    ACTION_PRIORITY.indexOf(action.kind);
  const [nextAction] = [
    ...booking.payments.map(findPaymentAction),
    ...booking.refunds.map(findRefundAction),
  ]
    .filter(action => action !== null)
    .sort((first, second) => getPriority(first) - getPriority(second));
  return nextAction ?? null;
}

/** Open payments and pending refunds are polled, so that a lost webhook only delays them. */
export function planNextReconciliation(
  booking: Booking,
  nowMs: number,
): number | null {
  const retryDelayMs = Math.min(
    MIN_RETRY_DELAY_MS * 2 ** Math.max(0, booking.paymentFailureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  const needsRetry =
    booking.pendingPaymentAction !== null ||
    booking.payments.some(payment => payment.status === 'open');
  const needsRefundPoll = booking.refunds.some(
    refund => refund.status === 'pending',
  );

  const dueInstants = [
    booking.paymentExpiresAt,
    findEarlyCaptureAt(booking),
    needsRetry ? nowMs + retryDelayMs : null,
    needsRefundPoll ? nowMs + REFUND_POLL_INTERVAL_MS : null,
  ].filter(dueAt => dueAt !== null);
  return dueInstants.length > 0 ? Math.min(...dueInstants) : null;
}
