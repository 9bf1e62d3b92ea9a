import { randomInt, randomUUID } from 'node:crypto';

import { HOUR_MS } from '@corsia/domain';

import { getTimeInDays } from '../../../dev/seed/getTimeInDays';
import { buildTransferSearch } from '../../factories/transfer';

/** A number that the fake timetable lacks and no parallel test uses. */
function createFlightNumber() {
  return `AZ${randomInt(1000, 10_000)}`;
}

/** Books a sedan through the API with the saved card. The default is Malpensa to the Duomo (€116.70) in 3 days. */
export async function bookTransfer(customer, searchOverrides = {}) {
  const { quote } = await customer.callApi(
    'createQuote',
    buildTransferSearch({ scheduledAt: getTimeInDays(3), ...searchOverrides }),
  );
  return customer.callApi('submitCheckout', {
    requestId: randomUUID(),
    trip: { type: 'transfer', quoteId: quote.id, vehicleClass: 'sedan' },
    payment: { kind: 'saved_card', savedCardId: customer.savedCardId },
    shouldRedeemPoints: false,
    expectedPayableCents: quote.prices.sedan,
    language: customer.language,
  });
}

/** Books the pickup of a new flight that lands at `scheduledAt`. */
export function bookAirportPickup(customer, scheduledAt) {
  return bookTransfer(customer, {
    scheduledAt,
    isAirportTransfer: true,
    flightNumber: createFlightNumber(),
  });
}

/** The first full hour that is at least `hourCount` hours from now. */
export function getTimeInHours(hourCount) {
  return (Math.ceil(Date.now() / HOUR_MS) + hourCount) * HOUR_MS;
}
