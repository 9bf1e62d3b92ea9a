import {
  type Booking,
  listCharges,
  type PaymentMethod,
  type Refund,
  type Settlement,
  splitChargeItems,
  getRefundableCents,
  sumTripPriceItems,
} from '@corsia/domain';

import type { Refund as ProviderRefund } from '../../providers/paymentProvider';
import { addSettlement, requirePayment } from './payments';

export function requireRefund(booking: Booking, refundId: string): Refund {
  const refund = booking.refunds.find(({ id }) => id === refundId);
  if (!refund) {
    throw new Error(`booking ${booking.id} has no refund ${refundId}`);
  }
  return refund;
}

function updateRefund(
  booking: Booking,
  refundId: string,
  changes: Partial<Refund>,
): Booking {
  return {
    ...booking,
    refunds: booking.refunds.map(refund =>
      refund.id === refundId ? { ...refund, ...changes } : refund,
    ),
  };
}

export function completeRefund(
  booking: Booking,
  refund: Refund,
  method: PaymentMethod,
  nowMs: number,
): Booking {
  return addSettlement(
    updateRefund(booking, refund.id, { status: 'completed' }),
    {
      id: refund.id,
      kind: 'refund',
      method,
      items: refund.items,
      refundedSettlementId: refund.settlementId,
      settledAt: nowMs,
    },
  );
}

/** A charge that was paid in person is refunded in person, so its refund completes at once. */
export function requestRefund(
  booking: Booking,
  charge: Settlement,
  amountCents: number,
  nowMs: number,
): Booking {
  const refundedCents =
    charge.amountCents - getRefundableCents(booking, charge);
  const { excessItems } = splitChargeItems(charge.items, refundedCents);
  const refund: Refund = {
    id: `refund-${booking.refunds.length + 1}`,
    settlementId: charge.id,
    items: splitChargeItems(excessItems, amountCents).coveredItems,
    amountCents,
    status: 'pending',
    attemptNumber: 1,
    providerRefundId: null,
    requestedAt: nowMs,
  };
  const requested = { ...booking, refunds: [...booking.refunds, refund] };
  return charge.method === 'in_person'
    ? completeRefund(requested, refund, 'in_person', nowMs)
    : requested;
}

/** The part of the amount payable that was charged and is not refunded or being refunded. */
export function getRetainedTripCents(booking: Booking): number {
  return (
    sumTripPriceItems(listCharges(booking)) - sumTripPriceItems(booking.refunds)
  );
}

/** Refunds what a cancelled booking has paid beyond its fee, whether the capture ended before or after the cancellation. */
export function refundOvercharge(booking: Booking, nowMs: number): Booking {
  const charge = listCharges(booking).find(
    ({ id }) => id === booking.tripPaymentId,
  );
  const overchargeCents = getRetainedTripCents(booking) - booking.feeCents;
  return booking.status === 'cancelled' && charge && overchargeCents > 0
    ? requestRefund(booking, charge, overchargeCents, nowMs)
    : booking;
}

/** Ignores a result that is already recorded, or that belongs to an earlier attempt. */
export function applyRefundResult(
  booking: Booking,
  attempt: Pick<Refund, 'id' | 'attemptNumber'>,
  result: { id: string | null; state: ProviderRefund['state'] },
  nowMs: number,
): Booking {
  const refund = requireRefund(booking, attempt.id);
  if (
    refund.status !== 'pending' ||
    refund.attemptNumber !== attempt.attemptNumber
  ) {
    return booking;
  }
  const updated = updateRefund(booking, refund.id, {
    providerRefundId: result.id,
    status: result.state,
  });
  const { method } = requirePayment(booking, refund.settlementId);
  return result.state === 'completed'
    ? completeRefund(updated, refund, method, nowMs)
    : updated;
}

export function restartFailedRefunds(booking: Booking): Booking {
  return {
    ...booking,
    refunds: booking.refunds.map(refund =>
      refund.status === 'failed'
        ? {
            ...refund,
            status: 'pending',
            attemptNumber: refund.attemptNumber + 1,
            providerRefundId: null,
          }
        : refund,
    ),
  };
}
