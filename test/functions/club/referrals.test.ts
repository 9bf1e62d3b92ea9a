import {
  CUSTOMER_ID,
  listOutcomes,
  setUpBookingDriver,
} from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';
import { INVITER } from './clubSteps';

const backend = setUpTestBackend();
const driver = setUpBookingDriver(backend);

beforeEach(() => backend.saveCustomer(INVITER));

function validateCode(code) {
  return backend.callAsCustomer(CUSTOMER_ID, 'validateDiscountCode', { code });
}

function bookWithReferral() {
  return driver.bookTransfer({
    discountCode: INVITER.referralCode,
    expectedPayableCents: 11_000,
  });
}

async function readInviterBalance() {
  return (await driver.readCustomer(INVITER.id)).pointsBalance;
}

describe('a referral code', () => {
  test('is accepted in lower case, with spaces around it', async () => {
    expect(await validateCode('  fr7end22 ')).toEqual({
      kind: 'referral',
      code: 'FR7END22',
      valueCents: 1_000,
    });
  });

  test.each(['ZZZZZZZZ', 'a/b', '__X__', ''])(
    'is unknown when typed as "%s"',
    async code => {
      await expect(validateCode(code)).rejects.toMatchObject({
        code: 'discount_code_unknown',
      });
    },
  );

  test("is refused at checkout when it is the customer's own", async () => {
    await expect(
      driver.bookTransfer({
        discountCode: 'G7K4MZ2P',
        expectedPayableCents: 11_000,
      }),
    ).rejects.toMatchObject({ code: 'own_referral_code' });
  });

  test('is refused after a first booking', async () => {
    await driver.bookTransfer();

    await expect(validateCode(INVITER.referralCode)).rejects.toMatchObject({
      code: 'not_first_booking',
    });
  });

  test('serves one of two parallel checkouts', async () => {
    expect(
      await listOutcomes([bookWithReferral(), bookWithReferral()]),
    ).toEqual(['discount_code_used', 'fulfilled']);
  });
});

describe('after a free cancellation of the referred booking', () => {
  beforeEach(async () => {
    await driver.submitCancellation(await bookWithReferral());
  });

  test('the same code applies again', async () => {
    expect((await bookWithReferral()).discountCents).toBe(1_000);
  });

  test("another inviter's code is refused", async () => {
    await backend.saveCustomer({ id: 'inviter-2', referralCode: 'SEC2ND22' });

    await expect(validateCode('SEC2ND22')).rejects.toMatchObject({
      code: 'already_referred',
    });
  });
});

describe('the inviter', () => {
  test('gets nothing before the booking completes', async () => {
    await bookWithReferral();

    expect(await readInviterBalance()).toBe(0);
  });

  test('gets 1,000 points when the booking completes', async () => {
    await driver.completeRide(await bookWithReferral());

    expect(await readInviterBalance()).toBe(1_000);
    expect((await backend.readDocument('referrals', CUSTOMER_ID)).status).toBe(
      'qualified',
    );
  });

  test('loses the points once, however many refunds follow', async () => {
    const booking = await driver.completeRide(await bookWithReferral());

    await driver.refundFirstCharge(
      await driver.refundFirstCharge(booking, 1_000),
      1_000,
    );

    expect(await readInviterBalance()).toBe(0);
  });

  test('may delete their account without blocking the completion', async () => {
    const booking = await bookWithReferral();
    await backend.context.database.getReference('users', INVITER.id).delete();

    expect((await driver.completeRide(booking)).paymentStatus).toBe('paid');
  });
});
