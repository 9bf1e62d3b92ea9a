import { DAY_MS, HOUR_MS, MINUTE_MS, sumAmounts } from '@corsia/domain';

import { invoiceSettlements } from '../../../functions/src/documents/invoices/invoiceSettlements';
import { PaymentProviderError } from '../../../functions/src/providers/paymentProvider';
import { setUpBookingDriver } from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';

// The totals are fixed when an invoice is queued. Rendering its files would take most of each test's time.
jest.mock('../../../functions/src/documents/invoices/issueInvoices');

const backend = setUpTestBackend();
const driver = setUpBookingDriver(backend);

/** Two runs: one in which the injected fault may occur, and one that finishes the step. */
async function finishInterruptedSteps(booking) {
  await driver.runJobAfter(MINUTE_MS, booking);
  return driver.runJobAfter(MINUTE_MS, booking);
}

async function bookRental(overrides) {
  return finishInterruptedSteps(await driver.bookRental(overrides));
}

/** An agent repeats a handover whose deposit was left pending. */
async function handOverWithRetry(booking) {
  try {
    return await driver.handOver(booking);
  } catch (error) {
    expect(error.code).toBe('deposit_pending');
    return driver.handOver(await finishInterruptedSteps(booking));
  }
}

const SCENARIOS = [
  {
    name: 'a rental with extra km, a fine and a refund',
    calls: [
      ...['createIntent', 'confirmIntent'],
      ...['createIntent', 'confirmIntent'],
      ...['capturePayment', 'capturePayment'],
      ...['createIntent', 'confirmIntent', 'capturePayment'],
      'refundPayment',
    ],
    expected: { chargedCents: 25_100, refundedCents: 4_400 },
    async run() {
      const handedOver = await handOverWithRetry(await bookRental());
      const returned = await driver.returnRental(handedOver, {
        odometerKm: 10_680,
      });
      const fined = await driver.runAction(
        'addLaterCharge',
        await finishInterruptedSteps(returned),
        {
          charge: { reason: 'fine', amountCents: 8_700 },
        },
      );
      return driver.refundFirstCharge(
        await finishInterruptedSteps(fined),
        4_400,
      );
    },
  },
  {
    name: 'a free cancellation after 3-D Secure',
    calls: ['createIntent', 'confirmIntent', 'getStatus', 'cancelIntent'],
    expected: { chargedCents: 0, refundedCents: 0 },
    async run() {
      const payment = await driver.addCardPayment('challenged');
      let booking = await driver.bookRental({ payment });
      if (booking.paymentPageUrl === null) {
        booking = await driver.runJobAfter(MINUTE_MS, booking);
      }
      await backend.context.paymentProvider.completePayment(
        booking.payments[0].intentId,
      );
      return driver.submitCancellation(await finishInterruptedSteps(booking));
    },
  },
  {
    name: 'a first payment with a new card, whose intent was created without a reply',
    calls: ['createCustomer', 'findIntent', 'getStatus', 'listSavedCards'],
    expected: { chargedCents: 7_200, refundedCents: 0 },
    async run() {
      const { paymentProvider } = backend.context;
      await driver.updateCustomer({ providerCustomerId: null });
      paymentProvider.injectFault({ method: 'createIntent', timing: 'after' });
      const booking = await driver.bookRental({
        payment: { kind: 'new_card', shouldSaveCard: true },
      });
      await driver.runJobAfter(MINUTE_MS, booking);
      // The job waits two minutes after a second failure.
      backend.context.clock.advanceBy(MINUTE_MS);
      const { payments } = await driver.runJobAfter(MINUTE_MS, booking);
      await paymentProvider.payWithNewCard(payments[0].intentId, 'succeeds', {
        shouldSaveCard: true,
      });
      await finishInterruptedSteps(booking);
      driver.moveClockBeforePickup(booking, 10 * HOUR_MS);
      return driver.submitCancellation(booking, 7_200);
    },
  },
  {
    name: 'a late cancellation after an early capture, with a slow refund',
    calls: [
      'createIntent',
      'confirmIntent',
      'capturePayment',
      'refundPayment',
      'getRefund',
    ],
    expected: { chargedCents: 14_400, refundedCents: 7_200 },
    async run() {
      const { clock, paymentProvider } = backend.context;
      paymentProvider.setRefundState('pending');
      const pickupAt = clock.getNowMs() + 20 * DAY_MS;
      const booking = await bookRental({
        search: { pickupAt, returnAt: pickupAt + 3 * DAY_MS },
      });
      await finishInterruptedSteps(
        await driver.runJobAfter(6 * DAY_MS, booking),
      );
      driver.moveClockBeforePickup(booking, 10 * HOUR_MS);
      const { refunds } = await finishInterruptedSteps(
        await driver.submitCancellation(booking, 7_200),
      );
      await paymentProvider.settleRefund(
        refunds[0].providerRefundId,
        'completed',
      );
      await driver.runJobAfter(HOUR_MS, booking);
      return driver.runJobAfter(HOUR_MS, booking);
    },
  },
];

/** Fails the call at `callIndex` of `calls`, and no other. */
function injectFault(calls, callIndex, timing) {
  const method = calls[callIndex];
  const { paymentProvider } = backend.context;
  const callProvider = paymentProvider[method];
  const spy = jest.spyOn(paymentProvider, method);

  calls
    .slice(0, callIndex)
    .filter(earlierMethod => earlierMethod === method)
    .forEach(() => spy.mockImplementationOnce(callProvider));
  const fault = jest.fn(async (...parameters) => {
    if (timing === 'after') {
      await callProvider(...parameters);
    }
    throw new PaymentProviderError('unavailable', `${method} timed out`);
  });
  spy.mockImplementationOnce(fault);
  return fault;
}

async function readTotals(booking) {
  const { settlements } = booking;
  await invoiceSettlements(backend.context, {
    previous: null,
    current: booking,
  });
  const ledger = await driver.readLedgerTotals();
  const invoices = await backend.listAll('invoices');
  const sumSettlements = kind =>
    sumAmounts(settlements.filter(settlement => settlement.kind === kind));
  const sumInvoices = kind =>
    invoices
      .filter(invoice => invoice.kind === kind)
      .reduce((totalCents, invoice) => totalCents + invoice.totalCents, 0);

  return {
    heldCents: ledger.heldCents,
    ledger: {
      chargedCents: ledger.capturedCents,
      refundedCents: ledger.refundedCents,
    },
    booking: {
      chargedCents: sumSettlements('charge'),
      refundedCents: sumSettlements('refund'),
    },
    invoices: {
      chargedCents: sumInvoices('invoice'),
      refundedCents: sumInvoices('credit_note'),
    },
  };
}

describe.each(SCENARIOS)('$name', ({ calls, expected, run }) => {
  const faults = calls.flatMap((method, callIndex) =>
    ['before', 'after'].map(timing => ({ method, callIndex, timing })),
  );

  test.each(faults)(
    'agrees to the cent when call $callIndex, $method, fails $timing taking effect',
    async ({ callIndex, timing }) => {
      const fault = injectFault(calls, callIndex, timing);

      const booking = await finishInterruptedSteps(await run());

      expect(fault).toHaveBeenCalledTimes(1);
      expect(booking.nextReconciliationAt).toBeNull();
      expect(await readTotals(booking)).toEqual({
        heldCents: 0,
        ledger: expected,
        booking: expected,
        invoices: expected,
      });
    },
  );
});
