import { parseRomeTime } from '@corsia/domain';

import * as signing from '../../../functions/src/core/signing';
import { buildVehicle } from '../../factories/catalogue';
import { listOutcomes, setUpBookingDriver } from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const driver = setUpBookingDriver(backend);

const NEW_CARD = { kind: 'new_card', shouldSaveCard: false };

function createPeriod(pickupDate, returnDate) {
  return {
    pickupAt: parseRomeTime(`${pickupDate} 10:00`),
    returnAt: parseRomeTime(`${returnDate} 10:00`),
  };
}

test('confirms a rental with a child seat on a saved card', async () => {
  const booking = await driver.bookRental({
    extraIds: ['child-seat'],
    expectedPayableCents: 17_400,
  });

  expect(booking).toMatchObject({
    status: 'confirmed',
    paymentStatus: 'authorized',
    totalCents: 17_400,
    card: { brand: 'visa', last4: '4242' },
    pendingPaymentAction: null,
  });
});

test('authorizes the amount payable without capturing it', async () => {
  await driver.bookRental();

  expect(await driver.readLedgerTotals()).toEqual({
    heldCents: 14_400,
    capturedCents: 0,
    refundedCents: 0,
  });
});

test('draws another reference when the first is taken', async () => {
  const { reference } = await driver.bookRental();
  jest
    .spyOn(signing, 'generateReadableCode')
    .mockReturnValueOnce(reference)
    .mockReturnValueOnce('K7M2P9');

  expect((await driver.bookRental()).reference).toBe('K7M2P9');
});

test('charges a repeated extra once', async () => {
  const booking = await driver.bookRental({
    extraIds: ['child-seat', 'child-seat'],
    expectedPayableCents: 17_400,
  });

  expect(booking.extras).toHaveLength(1);
});

test('refuses a changed rate with the new total, and charges nothing', async () => {
  await backend.saveDocument(
    'vehicles',
    buildVehicle({ dailyRateCents: 5_000 }),
  );

  await expect(driver.bookRental()).rejects.toMatchObject({
    code: 'price_changed',
    details: { totalCents: 15_000, payableCents: 15_000 },
  });
  expect((await driver.readLedgerTotals()).heldCents).toBe(0);
});

test.each([
  ['an unverified identity', { identityStatus: 'pending' }],
  ['an unverified licence', { licenceVerified: false }],
  [
    'a licence that expires before the return',
    { licenceExpiresAt: new Date('2027-01-16') },
  ],
])('refuses %s', async (_, changes) => {
  await driver.updateCustomer(changes);

  await expect(driver.bookRental()).rejects.toMatchObject({
    code: 'identity_required',
  });
});

test('refuses a customer who has given no name', async () => {
  await driver.updateCustomer({ firstName: '' });

  await expect(driver.bookRental()).rejects.toMatchObject({
    code: 'profile_incomplete',
  });
});

test('refuses payment in person', async () => {
  await expect(
    driver.bookRental({ payment: { kind: 'in_person' } }),
  ).rejects.toMatchObject({ code: 'pay_in_person_unavailable' });
});

test("refuses another customer's saved card", async () => {
  const payment = await driver.addCardPayment('challenged');
  await backend.saveCustomer({ id: 'customer-2' });

  await expect(
    driver.bookRental({ userId: 'customer-2', payment }),
  ).rejects.toMatchObject({ code: 'saved_card_missing' });
});

test('keeps the limit of pending bookings under parallel checkouts', async () => {
  await driver.bookTransfer({ payment: NEW_CARD });
  await driver.bookTransfer({ payment: NEW_CARD });

  const outcomes = await listOutcomes([
    driver.bookTransfer({ payment: NEW_CARD }),
    driver.bookRental({ payment: NEW_CARD }),
  ]);

  expect(outcomes).toEqual(['fulfilled', 'too_many_pending_bookings']);
});

test('refuses a fourth booking that waits for payment', async () => {
  for (let index = 0; index < 3; index++) {
    await driver.bookTransfer({ payment: NEW_CARD });
  }

  await expect(driver.bookRental()).rejects.toMatchObject({
    code: 'too_many_pending_bookings',
    details: { limit: 3 },
  });
});

test('no longer counts a cancelled booking towards the limit', async () => {
  const unpaid = await driver.bookTransfer({ payment: NEW_CARD });
  await driver.bookTransfer({ payment: NEW_CARD });
  await driver.bookTransfer({ payment: NEW_CARD });
  await driver.submitCancellation(unpaid);

  expect(await driver.bookRental()).toMatchObject({ status: 'confirmed' });
});

describe('a repeated request', () => {
  const requestId = 'request-0001';

  test('books and authorizes once when Confirm is tapped twice', async () => {
    await Promise.all([
      driver.bookRental({ requestId }),
      driver.bookRental({ requestId }),
    ]);

    expect(await backend.listAll('bookings')).toMatchObject([
      { status: 'confirmed' },
    ]);
    expect((await driver.readLedgerTotals()).heldCents).toBe(14_400);
  });

  test('returns the first booking even though it took the last unit', async () => {
    await backend.saveCatalogue({ unitCount: 1 });
    const booking = await driver.bookRental({ requestId });

    expect(await driver.bookRental({ requestId })).toEqual(booking);
    expect((await driver.readLedgerTotals()).heldCents).toBe(14_400);
  });
});

describe('inventory', () => {
  test('gives the last unit to one of 5 parallel checkouts', async () => {
    await backend.saveCatalogue({ unitCount: 1 });
    const userIds = ['a', 'b', 'c', 'd', 'e'];
    for (const id of userIds) {
      await driver.saveCustomerWithCard({ id });
    }

    const outcomes = await listOutcomes(
      userIds.map(userId => driver.bookRental({ userId })),
    );

    expect(outcomes).toEqual([
      'fulfilled',
      'sold_out',
      'sold_out',
      'sold_out',
      'sold_out',
    ]);
    expect((await driver.readLedgerTotals()).heldCents).toBe(14_400);
  });

  test.each([
    ['2027-09-24', '2027-09-26', 9_600, 'sold_out'],
    ['2027-09-20', '2027-09-30', 48_000, 'sold_out'],
    ['2027-09-27', '2027-09-28', 4_800, 'fulfilled'],
  ])(
    'with the only unit booked 23–26 September, %s to %s for %i cents is %s',
    async (pickupDate, returnDate, expectedPayableCents, outcome) => {
      await backend.saveCatalogue({ unitCount: 1 });
      await driver.bookRental({
        search: createPeriod('2027-09-23', '2027-09-26'),
      });

      const request = driver.bookRental({
        search: createPeriod(pickupDate, returnDate),
        expectedPayableCents,
      });

      expect(await listOutcomes([request])).toEqual([outcome]);
    },
  );

  test('accepts 2–6 March with 2 units booked 1–3 and 5–7 March', async () => {
    await backend.saveCatalogue({ unitCount: 2 });
    for (const search of [
      createPeriod('2027-03-01', '2027-03-03'),
      createPeriod('2027-03-05', '2027-03-07'),
    ]) {
      await driver.bookRental({ search, expectedPayableCents: 9_600 });
    }

    const booking = await driver.bookRental({
      search: createPeriod('2027-03-02', '2027-03-06'),
      expectedPayableCents: 19_200,
    });

    expect(booking.status).toBe('confirmed');
  });
});
