import { ApiError, type Checkout } from '@corsia/domain';

import type { CheckoutScope, PreparedTrip } from './preparedTrip';

type TransferSelection = Extract<Checkout['trip'], { type: 'transfer' }>;

export async function prepareTransfer(
  { database, transaction, user, bookingId, nowMs }: CheckoutScope,
  { quoteId, vehicleClass, passengerName, driverNote }: TransferSelection,
): Promise<PreparedTrip> {
  const quoteReference = database.getReference('quotes', quoteId);
  const quote = (await transaction.get(quoteReference)).data();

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

  return {
    fields: {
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
    },
    reserve: () =>
      transaction.update(quoteReference, { userId: user.id, bookingId }),
  };
}
