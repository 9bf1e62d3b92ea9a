import {
  DAY_MS,
  type DeclineReason,
  MIN_AUTHORIZATION_DAYS,
} from '@corsia/domain';

import type { IntentState, PaymentIntent, Refund } from '../paymentProvider';
import type { Order, OrderPayment } from './schemas';

const STATE_BY_PAYMENT_STATE: Record<string, IntentState> = {
  authentication_challenge: 'requires_action',
  captured: 'captured',
  completing: 'captured',
  completed: 'captured',
  declined: 'declined',
  soft_declined: 'declined',
  failed: 'declined',
  cancelled: 'declined',
};

const DECLINE_REASON_BY_CODE: Record<string, DeclineReason> = {
  insufficient_funds: 'insufficient_funds',
  expired_card: 'card_expired',
  invalid_account: 'invalid_card',
  invalid_card: 'invalid_card',
  invalid_cvv: 'invalid_card',
  invalid_expiry: 'invalid_card',
  unknown_card: 'invalid_card',
  '3ds_challenge_abandoned': 'authentication_failed',
  '3ds_challenge_failed': 'authentication_failed',
  '3ds_challenge_failed_manually': 'authentication_failed',
  authentication_required: 'authentication_failed',
  customer_challenge_abandoned: 'authentication_failed',
  customer_challenge_failed: 'authentication_failed',
  customer_wallet_limits_exceeded: 'limit_exceeded',
  withdrawal_frequency_exceeded: 'limit_exceeded',
  withdrawal_limit_exceeded: 'limit_exceeded',
};

export function compareCreationTimes(
  first: { created_at: string },
  second: { created_at: string },
): number {
  return Date.parse(first.created_at) - Date.parse(second.created_at);
}

export function findLatestPayment(order: Order): OrderPayment | undefined {
  return order.payments.toSorted(compareCreationTimes).at(-1);
}

function getIntentState(order: Order): IntentState {
  switch (order.state) {
    case 'authorised':
      return 'authorized';
    case 'completed':
      return 'captured';
    case 'cancelled':
    case 'failed':
      return 'cancelled';
  }
  const payment = findLatestPayment(order);
  if (!payment) {
    return order.state === 'pending' ? 'pending' : 'processing';
  }
  return STATE_BY_PAYMENT_STATE[payment.state] ?? 'processing';
}

/** Revolut states no deadline for a payment from a Revolut balance, so the shortest lifetime applies. */
function getCaptureDeadlineAt(payment: OrderPayment): number {
  const deadline = payment.payment_method?.capture_deadline;
  return deadline
    ? Date.parse(deadline)
    : Date.parse(payment.created_at) + MIN_AUTHORIZATION_DAYS * DAY_MS;
}

export function convertOrderToIntent(order: Order): PaymentIntent {
  const state = getIntentState(order);
  const payment = findLatestPayment(order);
  const { card_brand: brand = 'card', card_last_four: last4 } =
    payment?.payment_method ?? {};

  return {
    id: order.id,
    userId: order.metadata?.userId ?? '',
    bookingId: order.metadata?.bookingId ?? null,
    state,
    amountCents: order.amount,
    capturedCents:
      state === 'captured' ? order.amount - order.outstanding_amount : 0,
    captureDeadlineAt:
      state === 'authorized' && payment ? getCaptureDeadlineAt(payment) : null,
    declineReason:
      state === 'declined'
        ? (DECLINE_REASON_BY_CODE[payment?.decline_reason ?? ''] ??
          'card_declined')
        : null,
    card: last4 ? { brand, last4 } : null,
  };
}

export function convertOrderToRefund(order: Order): Refund {
  const refund = { id: order.id, amountCents: order.amount };
  if (order.state === 'completed') {
    return { ...refund, state: 'completed' };
  }
  const hasFailed = ['cancelled', 'declined'].includes(getIntentState(order));
  return { ...refund, state: hasFailed ? 'failed' : 'pending' };
}
