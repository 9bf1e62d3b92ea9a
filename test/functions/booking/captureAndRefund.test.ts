import { DAY_MS, HOUR_MS, MINUTE_MS } from '@corsia/domain';

import { listOutcomes, setUpBookingDriver } from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const driver = setUpBookingDriver(backend);

async function completeTransfer() {
  return driver.completeRide(await driver.bookTransfer());
}

describe('capture', () => {
  test('a completion delivered 3 times gives 120 points, 1 capture and 1 invoice', async () => {
    const booking = await driver.advanceRideTo(
      await driver.bookTransfer(),
      'in_progress',
    );

    const outcomes = await listOutcomes(
      [1, 2, 3].map(() =>
        driver.runAction('advanceRide', booking, { status: 'completed' }),
      ),
    );
    await backend.deliverBookingChanges();
    await backend.deliverBookingChanges();

    expect(outcomes).toEqual([
      'booking_changed',
      'booking_changed',
      'fulfilled',
    ]);
    expect((await driver.readCustomer()).pointsBalance).toBe(120);
    expect((await driver.readLedgerTotals()).capturedCents).toBe(12_000);
    expect(await backend.listAll('invoices')).toMatchObject([
      { totalCents: 12_000 },
    ]);
  });

  test('a ride cannot skip a status', async () => {
    const booking = await driver.advanceRideTo(
      await driver.bookTransfer(),
      'en_route',
    );

    await expect(
      driver.runAction('advanceRide', booking, { status: 'completed' }),
    ).rejects.toMatchObject({ code: 'action_not_allowed' });
  });

  test.each([
    [6 * DAY_MS - MINUTE_MS, 'authorized'],
    [6 * DAY_MS, 'paid'],
  ])(
    '%i ms into a 7-day authorization the booking is %s',
    async (elapsedMs, paymentStatus) => {
      const booking = await driver.runJobAfter(
        elapsedMs,
        await driver.bookTransfer(),
      );

      expect(booking.paymentStatus).toBe(paymentStatus);
    },
  );

  test('a booking that was captured early is not charged again at completion', async () => {
    const booking = await driver.runJobAfter(
      6 * DAY_MS,
      await driver.bookTransfer(),
    );

    expect(await driver.completeRide(booking)).toMatchObject({
      settlements: [{ amountCents: 12_000 }],
      pointsEarned: 120,
    });
  });

  test('the price of a lapsed authorization is owed at completion', async () => {
    const booking = await driver.runJobAfter(
      8 * DAY_MS,
      await driver.bookTransfer(),
    );

    expect(await driver.completeRide(booking)).toMatchObject({
      paymentStatus: 'unpaid',
      owedItems: [{ reason: 'trip', amountCents: 12_000 }],
    });
  });
});

describe('a step that keeps failing', () => {
  let booking;

  beforeEach(async () => {
    backend.context.paymentProvider.injectFault({
      method: 'capturePayment',
      timing: 'before',
      count: 6,
    });
    booking = await completeTransfer();
    for (let retryCount = 0; retryCount < 4; retryCount++) {
      booking = await driver.runJobAfter(HOUR_MS, booking);
    }
  });

  test('is flagged for an agent at the fifth failure', () => {
    expect(booking.attentionReason).toBe('payment_step_failed');
  });

  test("stays flagged when the agent's retry fails", async () => {
    const retried = await driver.runAction('retryPaymentStep', booking);

    expect(retried.attentionReason).toBe('payment_step_failed');
  });

  test("is cleared when the agent's retry succeeds", async () => {
    backend.context.paymentProvider.clearFaults();

    expect(await driver.runAction('retryPaymentStep', booking)).toMatchObject({
      attentionReason: null,
      paymentStatus: 'paid',
      nextReconciliationAt: null,
    });
  });
});

describe('refund', () => {
  async function requestRefundInState(state) {
    backend.context.paymentProvider.setRefundState(state);
    return driver.refundFirstCharge(await completeTransfer(), 5_000);
  }

  test.each([
    [5_000, 'partially_refunded'],
    [12_000, 'refunded'],
  ])(
    'of %i cents leaves the booking %s',
    async (amountCents, paymentStatus) => {
      const booking = await driver.refundFirstCharge(
        await completeTransfer(),
        amountCents,
      );

      expect(booking.paymentStatus).toBe(paymentStatus);
      expect((await driver.readLedgerTotals()).refundedCents).toBe(amountCents);
    },
  );

  test('cannot exceed what a pending refund has left', async () => {
    const booking = await requestRefundInState('pending');

    await expect(
      driver.refundFirstCharge(booking, 7_001),
    ).rejects.toMatchObject({
      code: 'refund_too_large',
      details: { refundableCents: 7_000 },
    });
  });

  test('has no settlement while it is pending', async () => {
    expect(await requestRefundInState('pending')).toMatchObject({
      hasPendingRefund: true,
      settlements: [{ kind: 'charge' }],
    });
  });

  test('is settled by the job once the provider completes it', async () => {
    const booking = await requestRefundInState('pending');
    await backend.context.paymentProvider.settleRefund(
      booking.refunds[0].providerRefundId,
      'completed',
    );

    expect(await driver.runJobAfter(HOUR_MS, booking)).toMatchObject({
      hasPendingRefund: false,
      settlements: [{ kind: 'charge' }, { kind: 'refund', amountCents: 5_000 }],
    });
  });

  test('is flagged for an agent when it fails', async () => {
    expect((await requestRefundInState('failed')).attentionReason).toBe(
      'refund_failed',
    );
  });

  test('that failed can be sent again', async () => {
    const booking = await requestRefundInState('failed');
    backend.context.paymentProvider.setRefundState('completed');

    await driver.runAction('retryPaymentStep', booking);

    expect((await driver.readLedgerTotals()).refundedCents).toBe(5_000);
  });

  test('that failed can be recorded as paid another way', async () => {
    const booking = await requestRefundInState('failed');

    expect(
      await driver.runAction('recordManualRefund', booking, {
        refundId: booking.refunds[0].id,
      }),
    ).toMatchObject({
      attentionReason: null,
      settlements: [
        { kind: 'charge' },
        { kind: 'refund', method: 'in_person' },
      ],
    });
  });

  test('of a charge paid in person is settled in person', async () => {
    const booking = await driver.bookTransfer({
      payment: { kind: 'in_person' },
    });

    const refunded = await driver.refundFirstCharge(
      await driver.completeRide(booking),
      5_000,
    );

    expect(refunded.settlements[1]).toMatchObject({
      kind: 'refund',
      method: 'in_person',
      amountCents: 5_000,
    });
  });
});
