import {
  type Booking,
  type ChargeItem,
  findTripPayment,
  type Payment,
  type SavedCard,
  type Settlement,
  sumAmounts,
} from '@corsia/domain';

export type PaymentSource = Pick<
  Payment,
  'method' | 'cardProviderRef' | 'shouldSaveCard'
>;

export function createCardSource(card: SavedCard): PaymentSource {
  return {
    method: 'card',
    cardProviderRef: card.providerRef,
    shouldSaveCard: false,
  };
}

export function addPayment(
  booking: Booking,
  source: PaymentSource,
  terms: Pick<Payment, 'purpose' | 'amountCents' | 'dueItems'>,
): Booking {
  const payment: Payment = {
    ...source,
    ...terms,
    id: `payment-${booking.payments.length + 1}`,
    status: 'open',
    intentId: null,
    isConfirmed: false,
    declineReason: null,
    captureDeadlineAt: null,
  };
  return { ...booking, payments: [...booking.payments, payment] };
}

export function requirePayment(booking: Booking, paymentId: string): Payment {
  const payment = booking.payments.find(({ id }) => id === paymentId);
  if (!payment) {
    throw new Error(`booking ${booking.id} has no payment ${paymentId}`);
  }
  return payment;
}

export function updatePayment(
  booking: Booking,
  paymentId: string,
  changes: Partial<Payment>,
): Booking {
  return {
    ...booking,
    payments: booking.payments.map(payment =>
      payment.id === paymentId ? { ...payment, ...changes } : payment,
    ),
  };
}

export function isOutstanding({ status }: Payment): boolean {
  return status === 'open' || status === 'authorized';
}

/** True when nothing will be collected from `payment`, so its intent must be cancelled. */
export function isAbandoned(payment: Payment): boolean {
  return payment.declineReason !== null || payment.dueItems?.length === 0;
}

/** Abandons each payment for which no amount is due. */
export function releasePayments(
  booking: Booking,
  purpose: Payment['purpose'],
): Booking {
  return {
    ...booking,
    payments: booking.payments.map(payment =>
      payment.purpose === purpose && payment.dueItems === null
        ? { ...payment, dueItems: [] }
        : payment,
    ),
  };
}

export function addSettlement(
  booking: Booking,
  settlement: Omit<Settlement, 'amountCents'>,
): Booking {
  return {
    ...booking,
    settlements: [
      ...booking.settlements,
      { ...settlement, amountCents: sumAmounts(settlement.items) },
    ],
  };
}

export function recordChargeInPerson(
  booking: Booking,
  items: ChargeItem[],
  nowMs: number,
): Booking {
  if (items.length === 0) {
    return booking;
  }
  return addSettlement(booking, {
    id: `in-person-${booking.settlements.length + 1}`,
    kind: 'charge',
    method: 'in_person',
    items,
    refundedSettlementId: null,
    settledAt: nowMs,
  });
}

export function addOwedItems(booking: Booking, items: ChargeItem[]): Booking {
  return { ...booking, owedItems: [...booking.owedItems, ...items] };
}

/** Records `items` as owed when there is no `card`, and later when the card is declined. */
export function chargeSavedCard(
  booking: Booking,
  card: SavedCard | null,
  items: ChargeItem[],
): Booking {
  if (!card || items.length === 0) {
    return addOwedItems(booking, items);
  }
  return addPayment(booking, createCardSource(card), {
    purpose: 'charge',
    amountCents: sumAmounts(items),
    dueItems: items,
  });
}

/** Collects `items` from the trip's authorization, or records them as owed when it has none. */
export function collectTripPrice(
  booking: Booking,
  items: ChargeItem[],
): Booking {
  const payment = findTripPayment(booking);
  return payment
    ? updatePayment(booking, payment.id, { dueItems: items })
    : addOwedItems(booking, items);
}
