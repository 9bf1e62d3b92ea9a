import {
  calculateCancellationFee,
  calculateDiscount,
  getRefundableCents,
  HOUR_MS,
  listRefundableCharges,
} from '@corsia/domain';
import fc from 'fast-check';

import { CUSTOMER_ID, setUpBookingDriver } from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';
import { redeemReward, REWARD } from './clubSteps';

const backend = setUpTestBackend();
const driver = setUpBookingDriver(backend);

const STEP_COUNT = 40;
/** High enough for one trip to pay for a reward. */
const PRICE_CENTS = 123_457;

async function pickDocument(collectionName, isCandidate, randomInteger) {
  const candidates = (await backend.listAll(collectionName))
    .filter(isCandidate)
    .sort((first, second) => first.createdAt - second.createdAt);
  return candidates[randomInteger % candidates.length];
}

function pickActiveBooking(randomInteger) {
  return pickDocument('bookings', booking => booking.isActive, randomInteger);
}

/** Each step does nothing when the data allows it no move. */
const STEPS = {
  async book(randomInteger) {
    const shouldRedeemPoints = randomInteger % 3 === 0;
    const isWithinFeePeriod = randomInteger % 2 === 0;
    const voucher = await pickDocument(
      'vouchers',
      ({ bookingId }) => bookingId === null,
      randomInteger,
    );
    const { payableCents } = calculateDiscount({
      totalCents: PRICE_CENTS,
      codeValueCents: voucher?.valueCents ?? 0,
      availablePoints: shouldRedeemPoints
        ? (await driver.readCustomer()).pointsBalance
        : 0,
    });
    await driver.bookTransfer({
      quote: await driver.saveQuote({
        prices: { sedan: PRICE_CENTS },
        pickupAt:
          backend.context.clock.getNowMs() +
          (isWithinFeePeriod ? 10 : 72) * HOUR_MS,
      }),
      shouldRedeemPoints,
      discountCode: voucher?.id,
      expectedPayableCents: payableCents,
    });
  },

  async redeem() {
    if ((await driver.readCustomer()).pointsBalance >= REWARD.costPoints) {
      await redeemReward(backend);
    }
  },

  async cancel(randomInteger) {
    const booking = await pickActiveBooking(randomInteger);
    if (booking) {
      const feeCents = calculateCancellationFee(
        booking,
        backend.context.clock.getNowMs(),
      );
      await driver.submitCancellation(booking, feeCents);
    }
  },

  async complete(randomInteger) {
    const booking = await pickActiveBooking(randomInteger);
    if (booking) {
      await driver.completeRide(booking);
    }
  },

  async refund(randomInteger) {
    const booking = await pickDocument(
      'bookings',
      candidate => listRefundableCharges(candidate).length > 0,
      randomInteger,
    );
    if (booking) {
      const refundableCents = getRefundableCents(
        booking,
        booking.settlements[0],
      );
      await driver.refundFirstCharge(
        booking,
        1 + (randomInteger % refundableCents),
      );
    }
  },
};

function generateSteps(seed) {
  const steps = fc.record({
    name: fc.constantFrom(
      'book',
      'book',
      'complete',
      'redeem',
      'cancel',
      'refund',
    ),
    randomInteger: fc.noBias(fc.nat()),
  });
  return fc.sample(steps, { seed, numRuns: STEP_COUNT });
}

/** What the customer should hold, from the provider's ledger and the rules, with no use of the entries. */
async function calculateExpectedBalance() {
  const { intents } = await backend.context.paymentProvider.getLedger();
  const vouchers = await backend.listAll('vouchers');
  let balance = 0;

  for (const { id, status, pointsRedeemed, feeCents } of await backend.listAll(
    'bookings',
  )) {
    balance -= pointsRedeemed;
    if (status === 'cancelled') {
      balance +=
        feeCents === 0 ? pointsRedeemed : Math.floor(pointsRedeemed / 2);
    }
    if (status === 'completed') {
      const { capturedCents, refunds } = intents.find(
        intent => intent.bookingId === id,
      );
      const keptCents = refunds.reduce(
        (cents, refund) => cents - refund.amountCents,
        capturedCents,
      );
      balance += Math.floor(keptCents / 100);
    }
  }
  return balance - vouchers.length * REWARD.costPoints;
}

async function sumEntries() {
  const entries = await backend.listAll('pointsEntries');
  return entries.reduce((total, entry) => total + entry.delta, 0);
}

test.each([1, 2, 3])(
  'after each step of sequence %i the balance equals its entries and what was paid for',
  async seed => {
    await backend.saveDocument('rewards', REWARD);

    for (const { name, randomInteger } of generateSteps(seed)) {
      backend.context.clock.advanceBy(1);
      await STEPS[name](randomInteger);

      const { pointsBalance } = await driver.readCustomer(CUSTOMER_ID);
      expect(pointsBalance).toBe(await sumEntries());
      expect(pointsBalance).toBe(await calculateExpectedBalance());
    }

    const reasons = (await backend.listAll('pointsEntries')).map(
      entry => entry.reason,
    );
    expect(new Set(reasons)).toEqual(new Set(['trip', 'redeem', 'reversal']));
  },
);
