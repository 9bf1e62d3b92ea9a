import { randomInt, randomUUID } from 'node:crypto';

import { getTimeInDays } from '../../../dev/seed/getTimeInDays';
import { buildTransferSearch } from '../../factories/transfer';

/** A number that the fake timetable lacks and no parallel test uses. */
export function createFlightNumber() {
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
