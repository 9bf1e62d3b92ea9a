import { isDeepStrictEqual } from 'node:util';

import {
  type AttentionReason,
  type Booking,
  calculateEarnedPoints,
  calculateReturnedPoints,
  findTripPayment,
  getPayableCents,
  hasFinalStatus,
  listCharges,
  type PaymentStatus,
  REFERRAL_REWARD_POINTS,
  sumTripPriceItems,
} from '@corsia/domain';

import {
  addOwedItems,
  isAbandoned,
  isOutstanding,
  updatePayment,
} from './payments';
import { planNextReconciliation, planPaymentAction } from './planPaymentAction';
import { getRetainedTripCents, refundOvercharge } from './refunds';

/** From this many consecutive failures on, the booking is flagged for an agent. The retries go on. */
const ATTENTION_FAILURE_COUNT = 5;

/** A payment that is abandoned before it has an intent needs no provider call. */
function voidUnstartedPayments(booking: Booking): Booking {
  return {
    ...booking,
    payments: booking.payments.map(payment =>
      payment.intentId === null && isAbandoned(payment)
        ? { ...payment, status: 'voided' }
        : payment,
    ),
  };
}

/** What a declined card or a lapsed authorization left uncollected is owed once the booking has ended. */
function moveUncollectedItemsToOwed(booking: Booking): Booking {
  if (!hasFinalStatus(booking)) {
    return booking;
  }
  return booking.payments.reduce<Booking>(
    (updated, { id, status, dueItems }) =>
      status === 'voided' && dueItems
        ? addOwedItems(updatePayment(updated, id, { dueItems: [] }), dueItems)
        : updated,
    booking,
  );
}

function getPaymentStatus(booking: Booking): PaymentStatus {
  const payment = findTripPayment(booking);
  if (payment?.status === 'authorized') {
    return 'authorized';
  }
  const chargedCents = sumTripPriceItems(listCharges(booking));
  if (chargedCents === 0) {
    return payment && booking.isCancelledForFree ? 'refunded' : 'unpaid';
  }
  const retainedCents = getRetainedTripCents(booking);
  if (retainedCents === 0) {
    return 'refunded';
  }
  const committedCents = payment ? getPayableCents(booking) : chargedCents;
  return retainedCents < committedCents ? 'partially_refunded' : 'paid';
}

function getAttentionReason(booking: Booking): AttentionReason | null {
  if (booking.refunds.some(refund => refund.status === 'failed')) {
    return 'refund_failed';
  }
  return booking.paymentFailureCount >= ATTENTION_FAILURE_COUNT
    ? 'payment_step_failed'
    : null;
}

function calculatePoints(
  booking: Booking,
): Pick<Booking, 'pointsEarned' | 'pointsReturned' | 'inviterPoints'> {
  const refundedCents = sumTripPriceItems(
    booking.settlements.filter(({ kind }) => kind === 'refund'),
  );
  const paidCents =
    booking.status === 'completed'
      ? sumTripPriceItems(listCharges(booking)) - refundedCents
      : 0;
  const rewardsInviter =
    booking.discountCode?.kind === 'referral' &&
    paidCents > 0 &&
    refundedCents === 0;
  return {
    pointsEarned: calculateEarnedPoints(paidCents),
    pointsReturned:
      booking.status === 'cancelled'
        ? calculateReturnedPoints(booking, booking.feeCents)
        : 0,
    inviterPoints: rewardsInviter ? REFERRAL_REWARD_POINTS : 0,
  };
}

/** Adds what follows from a change: owed items, refunds, the next provider call and the derived fields. */
export function deriveBooking(changed: Booking, nowMs: number): Booking {
  const balanced = refundOvercharge(
    moveUncollectedItemsToOwed(voidUnstartedPayments(changed)),
    nowMs,
  );
  const action = planPaymentAction(balanced);
  const isSameAction = isDeepStrictEqual(action, changed.pendingPaymentAction);
  const booking: Booking = {
    ...balanced,
    isActive: !hasFinalStatus(balanced),
    isCancelledForFree:
      balanced.status === 'cancelled' && balanced.feeCents === 0,
    pendingPaymentAction: action,
    paymentFailureCount: isSameAction ? balanced.paymentFailureCount : 0,
  };

  return {
    ...booking,
    ...calculatePoints(booking),
    paymentStatus: getPaymentStatus(booking),
    nextReconciliationAt: planNextReconciliation(booking, nowMs),
    attentionReason: getAttentionReason(booking),
    hasUnpaidFee: booking.owedItems.length > 0,
    hasPendingRefund:
      booking.refunds.some(refund => refund.status !== 'completed') ||
      (!booking.isActive && booking.payments.some(isOutstanding)),
  };
}
