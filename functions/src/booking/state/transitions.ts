import {
  type Actor,
  type Booking,
  type CancellationReason,
  changeStatus,
  type ChargeItem,
  findTripPayment,
  getEarlyCaptureAt,
  getPayableCents,
} from '@corsia/domain';

import {
  addPayment,
  collectTripPrice,
  type PaymentSource,
  recordChargeInPerson,
  releasePayments,
} from './payments';

/** Who changes a booking, and when. */
export interface ChangeOrigin {
  actor: Actor;
  changedAt: number;
}

export function createSystemOrigin(nowMs: number): ChangeOrigin {
  return { actor: { role: 'system' }, changedAt: nowMs };
}

export function createCustomerOrigin(nowMs: number): ChangeOrigin {
  return { actor: { role: 'customer' }, changedAt: nowMs };
}

function listTripItems(booking: Booking): ChargeItem[] {
  return [{ reason: 'trip', amountCents: getPayableCents(booking) }];
}

function clearPaymentPrompt(booking: Booking): Booking {
  return { ...booking, paymentPageUrl: null, declineReason: null };
}

export function markConfirmed(booking: Booking, origin: ChangeOrigin): Booking {
  return changeStatus(
    { ...clearPaymentPrompt(booking), paymentExpiresAt: null },
    { ...origin, status: 'confirmed' },
  );
}

/** Abandons any earlier attempt. A `source` of `null` is payment in person, which confirms at once. */
export function startPaymentAttempt(
  booking: Booking,
  source: PaymentSource | null,
  origin: ChangeOrigin,
): Booking {
  const restarted: Booking = {
    ...clearPaymentPrompt(releasePayments(booking, 'trip')),
    paymentMethod: source?.method ?? 'in_person',
    card: null,
  };
  if (!source) {
    return markConfirmed(restarted, origin);
  }
  return addPayment(restarted, source, {
    purpose: 'trip',
    amountCents: getPayableCents(booking),
    dueItems: null,
  });
}

export function markCompleted(booking: Booking, origin: ChangeOrigin): Booking {
  const completed = changeStatus(booking, { ...origin, status: 'completed' });
  return booking.paymentMethod === 'in_person'
    ? recordChargeInPerson(completed, listTripItems(booking), origin.changedAt)
    : collectTripPrice(completed, listTripItems(booking));
}

function collectFee(booking: Booking, fee: ChargeItem): Booking {
  const charged = collectTripPrice(
    { ...clearPaymentPrompt(booking), feeCents: fee.amountCents },
    fee.amountCents > 0 ? [fee] : [],
  );
  return releasePayments(releasePayments(charged, 'trip'), 'deposit');
}

export function markCancelled(
  booking: Booking,
  { reason, feeCents }: { reason: CancellationReason; feeCents: number },
  origin: ChangeOrigin,
): Booking {
  return collectFee(
    {
      ...changeStatus(booking, { ...origin, status: 'cancelled' }),
      cancelledAt: origin.changedAt,
      cancellationReason: reason,
      paymentExpiresAt: null,
    },
    { reason: 'cancellation_fee', amountCents: feeCents },
  );
}

export function markNoShow(booking: Booking, origin: ChangeOrigin): Booking {
  return collectFee(changeStatus(booking, { ...origin, status: 'no_show' }), {
    reason: 'no_show',
    amountCents: getPayableCents(booking),
  });
}

/** `null` unless the trip's authorization is held with no amount due yet. */
export function findEarlyCaptureAt(booking: Booking): number | null {
  const payment = findTripPayment(booking);
  if (
    payment?.status !== 'authorized' ||
    payment.dueItems !== null ||
    payment.captureDeadlineAt === null
  ) {
    return null;
  }
  return getEarlyCaptureAt(payment.captureDeadlineAt);
}

/** Expires an unpaid booking, and starts the capture of an authorization that is about to lapse. */
export function applyDeadlines(booking: Booking, nowMs: number): Booking {
  if (booking.paymentExpiresAt !== null && nowMs >= booking.paymentExpiresAt) {
    return markCancelled(
      booking,
      { reason: 'payment_expired', feeCents: 0 },
      createSystemOrigin(nowMs),
    );
  }
  const earlyCaptureAt = findEarlyCaptureAt(booking);
  return earlyCaptureAt !== null && nowMs >= earlyCaptureAt
    ? collectTripPrice(booking, listTripItems(booking))
    : booking;
}
