import { randomUUID } from 'node:crypto';

import { HOUR_MS, RIDE_STATUSES } from '@corsia/domain';
import { logger } from 'firebase-functions';

import { buildRentalSearch } from '../../factories/catalogue';
import { buildQuote } from '../../factories/transfer';
import { buildSavedCard } from '../../factories/wallet';
import { saveTestCard } from '../../fakes/payments/saveTestCard';

export const CUSTOMER_ID = 'customer-1';

/**
 * Takes bookings through the API as a customer and an agent would. Each test starts with the
 * default catalogue, and with `CUSTOMER_ID` verified and holding a card that succeeds.
 */
export function setUpBookingDriver(backend) {
  const savedCardIds = new Map();

  const driver = {
    /** Writes what `saveTestCard` would, in one round trip instead of ten. */
    async saveCustomerWithCard(overrides = {}, cardName = 'succeeds') {
      const providerCustomerId = `provider-customer-${randomUUID()}`;
      const { name, ...card } =
        await backend.context.paymentProvider.addSavedCard(
          providerCustomerId,
          cardName,
        );
      const userId = overrides.id ?? CUSTOMER_ID;
      savedCardIds.set(userId, card.providerRef);
      const [user] = await Promise.all([
        backend.saveCustomer({ providerCustomerId, ...overrides }),
        backend.saveDocument(
          'savedCards',
          buildSavedCard({ ...card, id: card.providerRef, userId }),
        ),
      ]);
      return user;
    },
    updateCustomer: (changes, userId = CUSTOMER_ID) =>
      backend.context.database.getReference('users', userId).update(changes),
    async addCardPayment(cardName) {
      const card = await saveTestCard(backend.context, CUSTOMER_ID, cardName);
      return { kind: 'saved_card', savedCardId: card.id };
    },

    checkOut: ({ userId = CUSTOMER_ID, ...overrides }) =>
      backend.callAsCustomer(userId, 'submitCheckout', {
        requestId: randomUUID(),
        payment: { kind: 'saved_card', savedCardId: savedCardIds.get(userId) },
        shouldRedeemPoints: false,
        language: 'en',
        ...overrides,
      }),
    /** Three days in the Golf, for €144. */
    bookRental: ({ search = {}, extraIds = [], ...overrides } = {}) =>
      driver.checkOut({
        trip: {
          type: 'rental',
          search: buildRentalSearch(search),
          vehicleId: 'volkswagen-golf',
          extraIds,
        },
        expectedPayableCents: 14_400,
        ...overrides,
      }),
    saveQuote(overrides = {}) {
      const nowMs = backend.context.clock.getNowMs();
      return backend.saveDocument(
        'quotes',
        buildQuote({
          id: randomUUID(),
          prices: { sedan: 12_000, minibus: 30_000 },
          pickupAt: nowMs + 72 * HOUR_MS,
          expiresAt: nowMs + HOUR_MS / 4,
          ...overrides,
        }),
      );
    },
    /** A sedan in three days, for €120. */
    bookTransfer: async ({
      quote,
      vehicleClass = 'sedan',
      ...overrides
    } = {}) =>
      driver.checkOut({
        trip: {
          type: 'transfer',
          quoteId: (quote ?? (await driver.saveQuote())).id,
          vehicleClass,
        },
        expectedPayableCents: 12_000,
        ...overrides,
      }),
    retryPayment: (booking, payment, requestId = randomUUID()) =>
      backend.callAsCustomer(booking.userId, 'retryPayment', {
        requestId,
        bookingId: booking.id,
        payment,
      }),
    submitCancellation: (booking, expectedFeeCents = 0) =>
      backend.callAsCustomer(booking.userId, 'submitCancellation', {
        bookingId: booking.id,
        expectedFeeCents,
      }),

    runAction: (operation, booking, input = {}) =>
      backend.callAsAgent(operation, {
        bookingId: booking.id,
        expectedRevision: booking.revision,
        ...input,
      }),
    handOver: (booking, input = {}) =>
      driver.runAction('handOverRental', booking, {
        odometerKm: 10_000,
        depositMethod: 'saved_card',
        isContractSignedOnPaper: true,
        ...input,
      }),
    returnRental: (booking, input = {}) =>
      driver.runAction('returnRental', booking, {
        odometerKm: 10_600,
        charges: [],
        ...input,
      }),
    /** Assigns a driver, and advances the ride until it reaches `finalStatus`. */
    async advanceRideTo(booking, finalStatus) {
      let current = await driver.runAction('assignDriver', booking, {
        driverFirstName: 'Marco',
        plate: 'GH482KL',
      });
      const stepCount = RIDE_STATUSES.indexOf(finalStatus) + 1;
      for (const status of RIDE_STATUSES.slice(0, stepCount)) {
        current = await driver.runAction('advanceRide', current, { status });
      }
      return current;
    },
    completeRide: booking => driver.advanceRideTo(booking, 'completed'),
    refundFirstCharge: (booking, amountCents) =>
      driver.runAction('refundCharge', booking, {
        settlementId: booking.settlements[0].id,
        amountCents,
      }),

    moveClockBeforePickup: (booking, durationMs) =>
      backend.context.clock.setNowMs(booking.pickupAt - durationMs),
    /** Advances the clock, runs the payment job, and resolves to the booking as it is then. */
    async runJobAfter(durationMs, booking) {
      backend.context.clock.advanceBy(durationMs);
      await backend.runJob('reconcileDuePayments');
      return driver.readBooking(booking);
    },

    readBooking: booking => backend.readDocument('bookings', booking.id),
    readCustomer: (userId = CUSTOMER_ID) =>
      backend.readDocument('users', userId),
    readInventory: (branchId = 'milano-centrale') =>
      backend.readDocument('inventory', `${branchId}_volkswagen-golf`),
    async readLedgerTotals() {
      const { heldCents, capturedCents, refundedCents } =
        await backend.context.paymentProvider.getLedger();
      return { heldCents, capturedCents, refundedCents };
    },
  };

  beforeEach(async () => {
    // Each injected provider fault logs a warning.
    jest.spyOn(logger, 'warn').mockReturnValue();
    await Promise.all([backend.saveCatalogue(), driver.saveCustomerWithCard()]);
  });

  return driver;
}

/** The sorted outcomes of parallel requests: `fulfilled`, or the code of the refusal. */
export async function listOutcomes(requests) {
  const results = await Promise.allSettled(requests);
  return results.map(result => result.reason?.code ?? result.status).sort();
}
