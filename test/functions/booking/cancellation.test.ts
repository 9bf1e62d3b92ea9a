import { DAY_MS, HOUR_MS, MINUTE_MS, parseRomeTime } from '@corsia/domain';

import { setUpBookingDriver } from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const driver = setUpBookingDriver(backend);

const MARCH_PERIOD = {
  pickupAt: parseRomeTime('2027-03-01 10:00'),
  returnAt: parseRomeTime('2027-03-04 10:00'),
};

async function bookCapturedRental() {
  const booking = await driver.bookRental({ search: MARCH_PERIOD });
  return driver.runJobAfter(6 * DAY_MS, booking);
}

async function cancelLate(booking, expectedFeeCents) {
  driver.moveClockBeforePickup(booking, 10 * HOUR_MS);
  return driver.submitCancellation(booking, expectedFeeCents);
}

describe('before the capture', () => {
  test('a free cancellation voids the authorization', async () => {
    const booking = await driver.submitCancellation(await driver.bookRental());

    expect(booking.paymentStatus).toBe('refunded');
    expect(await driver.readLedgerTotals()).toEqual({
      heldCents: 0,
      capturedCents: 0,
      refundedCents: 0,
    });
  });

  test('a late cancellation captures half', async () => {
    const booking = await cancelLate(await driver.bookRental(), 7_200);

    expect(booking.paymentStatus).toBe('partially_refunded');
    expect(await driver.readLedgerTotals()).toEqual({
      heldCents: 0,
      capturedCents: 7_200,
      refundedCents: 0,
    });
  });
});

describe('after the capture', () => {
  test('a free cancellation refunds everything', async () => {
    const booking = await driver.submitCancellation(await bookCapturedRental());

    expect(booking.paymentStatus).toBe('refunded');
    expect((await driver.readLedgerTotals()).refundedCents).toBe(14_400);
  });

  test('a late cancellation refunds half', async () => {
    const booking = await cancelLate(await bookCapturedRental(), 7_200);

    expect(booking.paymentStatus).toBe('partially_refunded');
    expect((await driver.readLedgerTotals()).refundedCents).toBe(7_200);
  });

  test("a cancellation refunds only what an agent's refund has left", async () => {
    const booking = await driver.refundFirstCharge(
      await bookCapturedRental(),
      2_000,
    );

    await driver.submitCancellation(booking);

    expect((await driver.readLedgerTotals()).refundedCents).toBe(14_400);
  });
});

test('a cancellation during an interrupted capture keeps only the fee', async () => {
  backend.context.paymentProvider.injectFault({
    method: 'capturePayment',
    timing: 'after',
  });

  await cancelLate(await bookCapturedRental(), 7_200);

  expect(await driver.readLedgerTotals()).toEqual({
    heldCents: 0,
    capturedCents: 14_400,
    refundedCents: 7_200,
  });
});

test('a cancellation releases the unit', async () => {
  await driver.submitCancellation(await driver.bookRental());

  expect((await driver.readInventory()).reservations).toEqual([]);
});

test('a sheet opened at 24 h 1 min and confirmed at 23 h 59 min shows the fee first', async () => {
  const booking = await driver.bookRental();
  driver.moveClockBeforePickup(booking, 24 * HOUR_MS - MINUTE_MS);

  await expect(driver.submitCancellation(booking, 0)).rejects.toMatchObject({
    code: 'cancellation_fee_changed',
    details: { feeCents: 7_200 },
  });
  expect(await driver.readBooking(booking)).toEqual(booking);
});

test('a repeated cancellation changes nothing', async () => {
  const cancelled = await cancelLate(await driver.bookRental(), 7_200);

  expect(await driver.submitCancellation(cancelled, 7_200)).toEqual(cancelled);
});

test('a late cancellation is free after a cancelled flight', async () => {
  const booking = await driver.bookTransfer();
  await backend.saveDocument('bookings', {
    ...booking,
    isFlightCancelled: true,
  });

  expect(await cancelLate(booking, 0)).toMatchObject({
    cancellationReason: 'flight_cancelled',
    paymentStatus: 'refunded',
  });
});

test('a customer cannot cancel once the driver is en route', async () => {
  const booking = await driver.advanceRideTo(
    await driver.bookTransfer(),
    'en_route',
  );

  await expect(driver.submitCancellation(booking)).rejects.toMatchObject({
    code: 'action_not_allowed',
  });
});

test("a customer cannot cancel another customer's booking", async () => {
  const booking = await driver.bookRental();
  await backend.saveCustomer({ id: 'customer-2' });

  await expect(
    driver.submitCancellation({ ...booking, userId: 'customer-2' }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test("an agent's late cancellation is free", async () => {
  const booking = await driver.bookRental();
  driver.moveClockBeforePickup(booking, HOUR_MS);

  expect(await driver.runAction('cancelAsAgent', booking)).toMatchObject({
    feeCents: 0,
    paymentStatus: 'refunded',
  });
});

describe('a no-show', () => {
  test('is charged in full', async () => {
    const booking = await driver.bookRental();
    backend.context.clock.setNowMs(booking.pickupAt + HOUR_MS);

    expect(
      (await driver.runAction('recordNoShow', booking)).settlements,
    ).toMatchObject([{ items: [{ reason: 'no_show', amountCents: 14_400 }] }]);
  });

  test('is not charged again after an early capture', async () => {
    const booking = await bookCapturedRental();
    backend.context.clock.setNowMs(booking.pickupAt + HOUR_MS);

    expect(await driver.runAction('recordNoShow', booking)).toMatchObject({
      settlements: [{ amountCents: 14_400 }],
      owedItems: [],
    });
  });

  test('is refused before the pickup time', async () => {
    await expect(
      driver.runAction('recordNoShow', await driver.bookRental()),
    ).rejects.toMatchObject({ code: 'action_not_allowed' });
  });
});
