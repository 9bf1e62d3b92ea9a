import { ApiError, type Checkout } from '@corsia/domain';

import { updateIfUnchanged } from '../../core/conditionalWrites';
import type { CheckoutScope, TripFields } from './checkoutScope';

type TransferSelection = Extract<Checkout['trip'], { type: 'transfer' }>;

/** Adds the claim to the batch, and returns the transfer at its quoted price. */
export async function claimQuote(
  { database, batch, user, bookingId, nowMs }: CheckoutScope,
  { quoteId, vehicleClass, passengerName, driverNote }: TransferSelection,
): Promise<TripFields> {
  const quoteSnapshot = await database.readDocument('quotes', quoteId);
  const quote = quoteSnapshot.data();

  // Expired quotes are deleted, so a missing quote gets the same refusal.
  if (!quote || nowMs >= Math.min(quote.expiresAt, quote.pickupAt)) {
    throw new ApiError('quote_expired', `quote ${quoteId} has expired`);
  }
  if (quote.userId !== null && quote.userId !== user.id) {
    throw new ApiError(
      'not_found',
      `document quotes/${quoteId} does not exist`,
    );
  }
  if (quote.bookingId !== null) {
    throw new ApiError(
      'quote_already_used',
      `quote ${quoteId} belongs to booking ${quote.bookingId}`,
    );
  }
  const totalCents = quote.prices[vehicleClass];
  if (totalCents === undefined) {
    throw new ApiError(
      'invalid_input',
      `quote ${quoteId} has no price for vehicleClass ${vehicleClass}`,
      { field: 'trip.vehicleClass' },
    );
  }

  updateIfUnchanged(batch, quoteSnapshot, { userId: user.id, bookingId });
  return {
    type: vehicleClass === 'minibus' ? 'minibus' : 'transfer',
    pickupAt: quote.pickupAt,
    quoteId,
    vehicleClass,
    trip: quote.trip,
    passengerName,
    driverNote,
    driver: null,
    isFlightCancelled: false,
    priceLines: [
      {
        kind: 'transfer',
        quantity: 1,
        unitCents: totalCents,
        amountCents: totalCents,
      },
    ],
    totalCents,
  };
}
