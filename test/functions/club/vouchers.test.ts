import { HOUR_MS } from '@corsia/domain';

import { listOutcomes, setUpBookingDriver } from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';
import { redeemReward, REWARD } from './clubSteps';

const backend = setUpTestBackend();
const driver = setUpBookingDriver(backend);

beforeEach(async () => {
  await backend.saveDocument('rewards', REWARD);
  await driver.updateCustomer({ pointsBalance: 1_000 });
});

function bookWithVoucher(voucher, overrides) {
  return driver.bookTransfer({
    discountCode: voucher.id,
    expectedPayableCents: 11_000,
    ...overrides,
  });
}

describe('redeeming a reward', () => {
  test('issues a voucher for its points', async () => {
    expect(await redeemReward(backend)).toMatchObject({
      valueCents: 1_000,
      bookingId: null,
    });
    expect((await driver.readCustomer()).pointsBalance).toBe(100);
  });

  test('issues one voucher for a repeated request', async () => {
    const voucher = await redeemReward(backend, { requestId: 'request-0001' });

    expect(await redeemReward(backend, { requestId: 'request-0001' })).toEqual(
      voucher,
    );
  });

  test('cannot spend the same points twice in parallel', async () => {
    expect(
      await listOutcomes([redeemReward(backend), redeemReward(backend)]),
    ).toEqual(['fulfilled', 'not_enough_points']);
  });
});

describe('a voucher', () => {
  test('takes its value off the amount authorized', async () => {
    await bookWithVoucher(await redeemReward(backend));

    expect((await driver.readLedgerTotals()).heldCents).toBe(11_000);
  });

  test('serves one of two parallel checkouts', async () => {
    const voucher = await redeemReward(backend);

    expect(
      await listOutcomes([bookWithVoucher(voucher), bookWithVoucher(voucher)]),
    ).toEqual(['discount_code_used', 'fulfilled']);
  });

  test('does not refuse the repeated request that used it', async () => {
    const voucher = await redeemReward(backend);
    const overrides = { requestId: 'request-0001' };
    const booking = await bookWithVoucher(voucher, overrides);

    expect(await bookWithVoucher(voucher, overrides)).toEqual(booking);
  });

  test('is unknown to another customer', async () => {
    const voucher = await redeemReward(backend);
    await backend.saveCustomer({ id: 'customer-2' });

    await expect(
      backend.callAsCustomer('customer-2', 'validateDiscountCode', {
        code: voucher.id,
      }),
    ).rejects.toMatchObject({ code: 'discount_code_unknown' });
  });

  test('comes back on a free cancellation', async () => {
    const voucher = await redeemReward(backend);
    await driver.submitCancellation(await bookWithVoucher(voucher));

    expect((await bookWithVoucher(voucher)).status).toBe('confirmed');
  });

  test('stays used after a late cancellation', async () => {
    const voucher = await redeemReward(backend);
    const booking = await bookWithVoucher(voucher);
    driver.moveClockBeforePickup(booking, HOUR_MS);
    await driver.submitCancellation(booking, 5_500);

    await expect(bookWithVoucher(voucher)).rejects.toMatchObject({
      code: 'discount_code_used',
    });
  });
});
