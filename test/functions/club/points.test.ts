import { HOUR_MS, MINUTE_MS } from '@corsia/domain';

import { listOutcomes, setUpBookingDriver } from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const driver = setUpBookingDriver(backend);

async function readBalance() {
  return (await driver.readCustomer()).pointsBalance;
}

async function completeTransfer(overrides) {
  return driver.completeRide(await driver.bookTransfer(overrides));
}

describe('earning', () => {
  test('a completed €120 booking gives 120 points, with a trip entry', async () => {
    const booking = await completeTransfer();

    expect(await readBalance()).toBe(120);
    expect(await backend.listAll('pointsEntries')).toMatchObject([
      { delta: 120, reason: 'trip', bookingId: booking.id },
    ]);
  });

  test('reaching 1,000 lifetime points gives silver', async () => {
    await driver.updateCustomer({ lifetimePoints: 880 });

    await completeTransfer();

    expect((await driver.readCustomer()).tier).toBe('silver');
  });

  test('a cancellation fee earns nothing', async () => {
    const booking = await driver.bookTransfer();
    driver.moveClockBeforePickup(booking, HOUR_MS);

    await driver.submitCancellation(booking, 6_000);

    expect(await readBalance()).toBe(0);
  });

  test('a charge on the deposit earns nothing', async () => {
    const booking = await driver.handOver(await driver.bookRental());

    await driver.returnRental(booking, { odometerKm: 11_000 });

    expect(await readBalance()).toBe(144);
  });

  test('a refund reverses the points in proportion', async () => {
    await driver.refundFirstCharge(await completeTransfer(), 3_000);

    expect(await driver.readCustomer()).toMatchObject({
      pointsBalance: 90,
      lifetimePoints: 90,
    });
  });
});

describe('redeeming 2,000 points at checkout', () => {
  const WITH_POINTS = {
    shouldRedeemPoints: true,
    expectedPayableCents: 10_000,
  };

  beforeEach(() =>
    driver.updateCustomer({
      pointsBalance: 2_000,
      lifetimePoints: 2_000,
      tier: 'silver',
    }),
  );

  test('takes the points and keeps the tier', async () => {
    await driver.bookTransfer(WITH_POINTS);

    expect(await driver.readCustomer()).toMatchObject({
      pointsBalance: 0,
      tier: 'silver',
    });
  });

  test('earns points only on what was paid', async () => {
    await completeTransfer(WITH_POINTS);

    expect(await readBalance()).toBe(100);
  });

  test('succeeds in one of two parallel checkouts', async () => {
    const outcomes = await listOutcomes([
      driver.bookTransfer(WITH_POINTS),
      driver.bookTransfer(WITH_POINTS),
    ]);

    expect(outcomes).toEqual(['fulfilled', 'price_changed']);
  });

  test('returns them all on expiry', async () => {
    const booking = await driver.bookTransfer({
      ...WITH_POINTS,
      payment: { kind: 'apple_pay' },
    });

    await driver.runJobAfter(15 * MINUTE_MS, booking);

    expect(await driver.readCustomer()).toMatchObject({
      pointsBalance: 2_000,
      lifetimePoints: 2_000,
    });
  });

  test('returns half on a late cancellation', async () => {
    const booking = await driver.bookTransfer(WITH_POINTS);
    driver.moveClockBeforePickup(booking, HOUR_MS);

    await driver.submitCancellation(booking, 5_000);

    expect(await readBalance()).toBe(1_000);
  });
});
