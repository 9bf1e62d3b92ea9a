import { MINUTE_MS } from '@corsia/domain';

import { reconcilePayment } from '../../../functions/src/booking/reconcilePayment';
import { setUpBookingDriver } from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const driver = setUpBookingDriver(backend);

const NEW_CARD = { kind: 'new_card', shouldSaveCard: false };

async function bookWithCard(cardName) {
  return driver.bookRental({ payment: await driver.addCardPayment(cardName) });
}

function getIntentId(booking) {
  return booking.payments.at(-1).intentId;
}

function completePayment(booking, declineReason) {
  return backend.context.paymentProvider.completePayment(
    getIntentId(booking),
    declineReason,
  );
}

describe('the payment page', () => {
  test.each([[NEW_CARD], [{ kind: 'apple_pay' }], [{ kind: 'revolut_pay' }]])(
    'opens for %j',
    async payment => {
      expect(await driver.bookRental({ payment })).toMatchObject({
        status: 'pending_payment',
        paymentPageUrl: expect.stringContaining('/paymentPage?'),
      });
    },
  );

  test('opens for 3-D Secure on a saved card', async () => {
    expect((await bookWithCard('challenged')).paymentPageUrl).toContain(
      '/paymentPage?',
    );
  });

  test('confirms the booking once 3-D Secure is passed', async () => {
    const booking = await bookWithCard('challenged');
    await completePayment(booking);

    expect(await reconcilePayment(backend.context, booking.id)).toMatchObject({
      status: 'confirmed',
      paymentPageUrl: null,
      paymentExpiresAt: null,
    });
  });

  test('reports a failed 3-D Secure as a decline', async () => {
    const booking = await bookWithCard('challenged');
    await completePayment(booking, 'authentication_failed');

    expect(await reconcilePayment(backend.context, booking.id)).toMatchObject({
      declineReason: 'authentication_failed',
      paymentPageUrl: null,
    });
  });

  test('is picked up by the job when its webhook is lost', async () => {
    const booking = await driver.bookRental({
      payment: { kind: 'revolut_pay' },
    });
    await completePayment(booking);

    expect((await driver.runJobAfter(MINUTE_MS, booking)).status).toBe(
      'confirmed',
    );
  });

  test('confirms a paid booking even when its new card cannot be stored', async () => {
    const { paymentProvider } = backend.context;
    const booking = await driver.bookRental({
      payment: { kind: 'new_card', shouldSaveCard: true },
    });
    await paymentProvider.payWithNewCard(getIntentId(booking), 'succeeds');
    paymentProvider.injectFault({ method: 'listSavedCards', timing: 'before' });

    expect((await driver.runJobAfter(MINUTE_MS, booking)).status).toBe(
      'confirmed',
    );
  });

  test('stays open while the payment is processing', async () => {
    const booking = await bookWithCard('challenged');
    await backend.context.paymentProvider.startProcessing(getIntentId(booking));

    expect((await driver.runJobAfter(MINUTE_MS, booking)).paymentPageUrl).toBe(
      booking.paymentPageUrl,
    );
  });

  test('keeps the revision while the job only polls', async () => {
    const booking = await driver.bookRental({ payment: NEW_CARD });

    expect((await driver.runJobAfter(MINUTE_MS, booking)).revision).toBe(
      booking.revision,
    );
  });
});

test('a decline says why and leaves the booking waiting for payment', async () => {
  expect(await bookWithCard('declined')).toMatchObject({
    status: 'pending_payment',
    paymentStatus: 'unpaid',
    declineReason: 'insufficient_funds',
  });
});

describe('another attempt', () => {
  test('confirms a declined booking', async () => {
    const booking = await bookWithCard('declined');

    expect(
      await driver.retryPayment(
        booking,
        await driver.addCardPayment('succeeds'),
      ),
    ).toMatchObject({ status: 'confirmed', declineReason: null });
  });

  test('is made once for a repeated request', async () => {
    const booking = await bookWithCard('declined');

    await driver.retryPayment(booking, NEW_CARD, 'request-0001');
    const repeated = await driver.retryPayment(
      booking,
      NEW_CARD,
      'request-0001',
    );

    expect(repeated.payments).toHaveLength(2);
  });

  test('is not made when the previous one has succeeded unnoticed', async () => {
    const booking = await bookWithCard('challenged');
    await completePayment(booking);

    expect(await driver.retryPayment(booking, NEW_CARD)).toMatchObject({
      status: 'confirmed',
      payments: [{ status: 'authorized' }],
    });
  });

  test('voids an abandoned attempt that succeeds afterwards', async () => {
    const booking = await bookWithCard('challenged');
    await backend.context.paymentProvider.startProcessing(getIntentId(booking));
    await driver.retryPayment(booking, await driver.addCardPayment('succeeds'));
    await completePayment(booking);

    const reconciled = await driver.runJobAfter(MINUTE_MS, booking);

    expect(reconciled.status).toBe('confirmed');
    expect((await driver.readLedgerTotals()).heldCents).toBe(14_400);
  });

  test('is refused after 15 minutes', async () => {
    const booking = await bookWithCard('declined');
    backend.context.clock.advanceBy(15 * MINUTE_MS);

    await expect(driver.retryPayment(booking, NEW_CARD)).rejects.toMatchObject({
      code: 'payment_expired',
    });
  });

  test("is refused on another customer's booking", async () => {
    const booking = await bookWithCard('declined');
    await backend.saveCustomer({ id: 'customer-2' });

    await expect(
      driver.retryPayment({ ...booking, userId: 'customer-2' }, NEW_CARD),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('expiry', () => {
  test.each([
    [14, 'pending_payment'],
    [15, 'cancelled'],
  ])('after %i minutes the booking is %s', async (minutes, status) => {
    const booking = await bookWithCard('declined');

    expect(
      (await driver.runJobAfter(minutes * MINUTE_MS, booking)).status,
    ).toBe(status);
  });

  test('releases the unit', async () => {
    await driver.runJobAfter(15 * MINUTE_MS, await bookWithCard('declined'));

    expect((await driver.readInventory()).reservations).toEqual([]);
  });

  test('happens while the provider is unreachable', async () => {
    const booking = await bookWithCard('challenged');
    backend.context.paymentProvider.injectFault({
      method: 'getStatus',
      timing: 'before',
    });

    expect((await driver.runJobAfter(15 * MINUTE_MS, booking)).status).toBe(
      'cancelled',
    );
  });

  test('voids an authorization that arrives at minute 16, before the job has run', async () => {
    const booking = await bookWithCard('challenged');
    backend.context.clock.advanceBy(16 * MINUTE_MS);
    await completePayment(booking);

    const reconciled = await reconcilePayment(backend.context, booking.id);

    expect(reconciled.status).toBe('cancelled');
    expect((await driver.readLedgerTotals()).heldCents).toBe(0);
  });

  describe('when 3-D Secure finishes at minute 16, after the job', () => {
    let booking;

    beforeEach(async () => {
      const pending = await bookWithCard('challenged');
      await backend.context.paymentProvider.startProcessing(
        getIntentId(pending),
      );
      await driver.runJobAfter(15 * MINUTE_MS, pending);
      backend.context.clock.advanceBy(MINUTE_MS);
      await completePayment(pending);
      booking = await reconcilePayment(backend.context, pending.id);
    });

    test('the booking stays cancelled and the authorization is voided', async () => {
      expect(booking.status).toBe('cancelled');
      expect((await driver.readLedgerTotals()).heldCents).toBe(0);
    });

    test('the customer is told', async () => {
      await backend.deliverBookingChanges();

      const messages = await backend.listAll('messages');
      expect(messages.map(message => message.card)).toContainEqual(
        expect.objectContaining({
          kind: 'payment_voided',
          amountCents: 14_400,
        }),
      );
    });
  });
});
