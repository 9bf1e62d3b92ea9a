import { DAY_MS, type DeclineReason, sumAmounts } from '@corsia/domain';

import {
  PaymentProviderError,
  type Refund,
  type RefundRequest,
} from '../../../functions/src/providers/paymentProvider';
import type { FakeIntent } from './store';
import { TEST_CARDS, type TestCardName } from './testCards';

const AUTHORIZATION_LIFETIME_MS = 7 * DAY_MS;
const DEPOSIT_LIFETIME_MS = 30 * DAY_MS;

function isAmountAllowed(amountCents: number, maxCents: number): boolean {
  return (
    Number.isInteger(amountCents) && amountCents > 0 && amountCents <= maxCents
  );
}

export function applyCancellation(intent: FakeIntent): FakeIntent {
  return intent.state === 'processing' || intent.state === 'captured'
    ? intent
    : { ...intent, state: 'cancelled', captureDeadlineAt: null };
}

/** An unpaid intent expires, and an uncaptured authorization lapses. */
export function applyExpiry(intent: FakeIntent, nowMs: number): FakeIntent {
  const expiresAt =
    intent.state === 'pending' ? intent.expiresAt : intent.captureDeadlineAt;
  return expiresAt !== null && nowMs >= expiresAt
    ? applyCancellation(intent)
    : intent;
}

export function applyOutcome(
  intent: FakeIntent,
  declineReason: DeclineReason | null,
  nowMs: number,
): FakeIntent {
  if (!['pending', 'requires_action', 'processing'].includes(intent.state)) {
    return intent;
  }
  if (declineReason) {
    return { ...intent, state: 'declined', declineReason, cardToSave: null };
  }
  return intent.amountCents === 0
    ? { ...intent, state: 'captured' }
    : {
        ...intent,
        state: 'authorized',
        captureDeadlineAt:
          nowMs +
          (intent.purpose === 'deposit'
            ? DEPOSIT_LIFETIME_MS
            : AUTHORIZATION_LIFETIME_MS),
      };
}

export function applyCardPayment(
  intent: FakeIntent,
  payment: { cardName: TestCardName; canChallenge: boolean },
  nowMs: number,
): FakeIntent {
  if (intent.state !== 'pending') {
    return intent;
  }
  const { brand, number, declineReason, requiresChallenge } =
    TEST_CARDS[payment.cardName];
  const attempt = { ...intent, card: { brand, last4: number.slice(-4) } };
  return requiresChallenge && payment.canChallenge
    ? { ...attempt, state: 'requires_action' }
    : applyOutcome(attempt, declineReason, nowMs);
}

export function applyCapture(
  intent: FakeIntent,
  amountCents: number,
): FakeIntent {
  if (intent.state !== 'authorized') {
    return intent;
  }
  if (!isAmountAllowed(amountCents, intent.amountCents)) {
    throw new PaymentProviderError(
      'rejected',
      `amountCents must be an integer between 1 and ${intent.amountCents}, received ${amountCents}`,
    );
  }
  return {
    ...intent,
    state: 'captured',
    capturedCents: amountCents,
    captureDeadlineAt: null,
  };
}

export function applyRefund(
  intent: FakeIntent,
  request: RefundRequest,
  state: Refund['state'],
): FakeIntent {
  if (intent.refunds.some(refund => refund.reference === request.reference)) {
    return intent;
  }
  const refundableCents =
    intent.capturedCents -
    sumAmounts(intent.refunds.filter(refund => refund.state !== 'failed'));
  const refund = {
    ...request,
    id: `${intent.id}.${intent.refunds.length + 1}`,
    state: isAmountAllowed(request.amountCents, refundableCents)
      ? state
      : 'failed',
  };
  return { ...intent, refunds: [...intent.refunds, refund] };
}
