import { HOUR_MS, MINUTE_MS } from '@corsia/domain';

import { listOutcomes, setUpBookingDriver } from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const driver = setUpBookingDriver(backend);

const IN_PERSON = { kind: 'in_person' };
const NEW_CARD = { kind: 'new_card', shouldSaveCard: false };

describe('the quote', () => {
  test('of a guest is claimed for the customer', async () => {
    const quote = await driver.saveQuote({ userId: null });

    const booking = await driver.bookTransfer({ quote });

    expect(await backend.readDocument('quotes', quote.id)).toMatchObject({
      userId: 'customer-1',
      bookingId: booking.id,
    });
  });

  test('is refused after 15 minutes', async () => {
    const quote = await driver.saveQuote();
    backend.context.clock.advanceBy(15 * MINUTE_MS);

    await expect(driver.bookTransfer({ quote })).rejects.toMatchObject({
      code: 'quote_expired',
    });
  });

  test('of another customer is reported as missing', async () => {
    const quote = await driver.saveQuote({ userId: 'customer-2' });

    await expect(driver.bookTransfer({ quote })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('refuses a class that it has no price for', async () => {
    await expect(
      driver.bookTransfer({ vehicleClass: 'van' }),
    ).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('serves one of two parallel checkouts', async () => {
    const quote = await driver.saveQuote();

    const outcomes = await listOutcomes([
      driver.bookTransfer({ quote }),
      driver.bookTransfer({ quote }),
    ]);

    expect(outcomes).toEqual(['fulfilled', 'quote_already_used']);
  });

  test('is released when its booking expires', async () => {
    const quote = await driver.saveQuote();
    const booking = await driver.bookTransfer({ quote, payment: NEW_CARD });

    await driver.runJobAfter(15 * MINUTE_MS, booking);

    expect(
      (await backend.readDocument('quotes', quote.id)).bookingId,
    ).toBeNull();
  });
});

test('books the minibus class as a minibus', async () => {
  const booking = await driver.bookTransfer({
    vehicleClass: 'minibus',
    expectedPayableCents: 30_000,
  });

  expect(booking.type).toBe('minibus');
});

test('needs no verified identity for a card payment', async () => {
  await driver.updateCustomer({ identityStatus: 'none' });

  expect((await driver.bookTransfer()).status).toBe('confirmed');
});

describe('payment in person', () => {
  async function cancelLate() {
    const booking = await driver.bookTransfer({ payment: IN_PERSON });
    driver.moveClockBeforePickup(booking, 10 * HOUR_MS);
    return driver.submitCancellation(booking, 6_000);
  }

  test('confirms at once, with nothing paid', async () => {
    expect(await driver.bookTransfer({ payment: IN_PERSON })).toMatchObject({
      status: 'confirmed',
      paymentStatus: 'unpaid',
      payments: [],
    });
  });

  test('needs a verified identity', async () => {
    await driver.updateCustomer({ identityStatus: 'none' });

    await expect(
      driver.bookTransfer({ payment: IN_PERSON }),
    ).rejects.toMatchObject({
      code: 'identity_required',
    });
  });

  test('is settled at completion', async () => {
    const booking = await driver.bookTransfer({ payment: IN_PERSON });

    expect(await driver.completeRide(booking)).toMatchObject({
      paymentStatus: 'paid',
      settlements: [{ method: 'in_person', amountCents: 12_000 }],
    });
  });

  test('records a late cancellation fee as owed', async () => {
    expect((await cancelLate()).owedItems).toEqual([
      { reason: 'cancellation_fee', amountCents: 6_000 },
    ]);
  });

  test('is blocked while a fee is owed', async () => {
    await cancelLate();

    await expect(
      driver.bookTransfer({ payment: IN_PERSON }),
    ).rejects.toMatchObject({
      code: 'pay_in_person_blocked',
    });
  });

  test('is allowed again once an agent has settled the fee', async () => {
    await driver.runAction('settleOwedAmount', await cancelLate(), {
      resolution: 'paid',
    });

    expect((await driver.bookTransfer({ payment: IN_PERSON })).status).toBe(
      'confirmed',
    );
  });

  test.each([
    ['paid', [{ kind: 'charge', method: 'in_person', amountCents: 6_000 }]],
    ['waived', []],
  ])(
    'records the settlements of a fee that is %s',
    async (resolution, settlements) => {
      const booking = await driver.runAction(
        'settleOwedAmount',
        await cancelLate(),
        { resolution },
      );

      expect(booking.settlements).toMatchObject(settlements);
    },
  );

  test('lets an agent confirm a transfer that waits for payment', async () => {
    const pending = await driver.bookTransfer({ payment: NEW_CARD });

    expect(await driver.runAction('confirmPayInPerson', pending)).toMatchObject(
      {
        status: 'confirmed',
        paymentMethod: 'in_person',
        paymentPageUrl: null,
        payments: [{ status: 'voided' }],
      },
    );
  });

  test('does not let an agent confirm an unverified customer', async () => {
    const pending = await driver.bookTransfer({ payment: NEW_CARD });
    await driver.updateCustomer({ identityStatus: 'none' });

    await expect(
      driver.runAction('confirmPayInPerson', pending),
    ).rejects.toMatchObject({
      code: 'identity_required',
    });
  });
});
