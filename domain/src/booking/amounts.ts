import { sumAmounts } from '../money';
import type { Booking } from './models';
import type { ChargeItem, ChargeReason, Payment, Settlement } from './payments';

/** The reasons that are taken from the amount payable, unlike a charge at or after a return. */
const TRIP_PRICE_REASONS: ChargeReason[] = [
  'trip',
  'cancellation_fee',
  'no_show',
];

export function getPayableCents(
  booking: Pick<Booking, 'totalCents' | 'discountCents'>,
): number {
  return booking.totalCents - booking.discountCents;
}

export function getOwedCents(booking: Booking): number {
  return sumAmounts(booking.owedItems);
}

export function findTripPayment(booking: Booking): Payment | undefined {
  return booking.payments.find(({ id }) => id === booking.tripPaymentId);
}

/** The deposit that is authorized on the customer's card and not yet captured or released. */
export function findHeldDeposit(booking: Booking): Payment | undefined {
  return booking.payments.find(
    ({ purpose, status, dueItems }) =>
      purpose === 'deposit' && status === 'authorized' && dueItems === null,
  );
}

export function sumTripPriceItems(
  records: readonly { items: ChargeItem[] }[],
): number {
  return sumAmounts(
    records
      .flatMap(record => record.items)
      .filter(item => TRIP_PRICE_REASONS.includes(item.reason)),
  );
}

export function listCharges(booking: Booking): Settlement[] {
  return booking.settlements.filter(({ kind }) => kind === 'charge');
}

/** A pending or failed refund counts as refunded, because the customer is still due that money. */
export function getRefundableCents(
  booking: Booking,
  charge: Settlement,
): number {
  const refunds = booking.refunds.filter(
    refund => refund.settlementId === charge.id,
  );
  return charge.amountCents - sumAmounts(refunds);
}

export function listRefundableCharges(booking: Booking): Settlement[] {
  return listCharges(booking).filter(
    charge => getRefundableCents(booking, charge) > 0,
  );
}

/** Takes `items` in order up to `limitCents`, dividing the item that crosses the limit. */
export function splitChargeItems(
  items: readonly ChargeItem[],
  limitCents: number,
): { coveredItems: ChargeItem[]; excessItems: ChargeItem[] } {
  const coveredItems: ChargeItem[] = [];
  const excessItems: ChargeItem[] = [];
  for (const { reason, amountCents } of items) {
    const coveredCents = Math.min(
      amountCents,
      limitCents - sumAmounts(coveredItems),
    );
    if (coveredCents > 0) {
      coveredItems.push({ reason, amountCents: coveredCents });
    }
    if (coveredCents < amountCents) {
      excessItems.push({ reason, amountCents: amountCents - coveredCents });
    }
  }
  return { coveredItems, excessItems };
}
