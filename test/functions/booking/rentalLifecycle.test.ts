import { DAY_MS } from '@corsia/domain';

import { buildBranch } from '../../factories/catalogue';
import { NOW_MS } from '../../factories/time';
import { setUpBookingDriver } from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const driver = setUpBookingDriver(backend);

async function startRental(handoverInput) {
  return driver.handOver(await driver.bookRental(), handoverInput);
}

async function deleteSavedCards() {
  for (const { id } of await backend.listAll('savedCards')) {
    await backend.context.database.getReference('savedCards', id).delete();
  }
}

async function keepOnlyDeclinedCard() {
  const { savedCardId } = await driver.addCardPayment('declined');
  const card = await backend.readDocument('savedCards', savedCardId);
  await deleteSavedCards();
  await backend.saveDocument('savedCards', card);
}

describe('handover', () => {
  test('authorizes the deposit on the saved card', async () => {
    const booking = await startRental();

    expect(booking.status).toBe('in_progress');
    expect((await driver.readLedgerTotals()).heldCents).toBe(64_400);
  });

  test('authorizes nothing for a deposit taken at the desk', async () => {
    await startRental({ depositMethod: 'desk' });

    expect((await driver.readLedgerTotals()).heldCents).toBe(14_400);
  });

  test('keeps the unit reserved as handed over', async () => {
    await startRental();

    expect((await driver.readInventory()).reservations).toMatchObject([
      { isHandedOver: true },
    ]);
  });

  test('is refused while the contract is unsigned', async () => {
    await expect(
      startRental({ isContractSignedOnPaper: false }),
    ).rejects.toMatchObject({
      code: 'contract_not_signed',
    });
  });

  test('accepts a contract signed in the app', async () => {
    const booking = await driver.bookRental();
    await backend.saveDocument('contracts', {
      id: booking.id,
      signedAt: NOW_MS,
    });

    const handedOver = await driver.handOver(booking, {
      isContractSignedOnPaper: false,
    });

    expect(handedOver.status).toBe('in_progress');
  });

  test('is refused with no saved card', async () => {
    const booking = await driver.bookRental();
    await deleteSavedCards();

    await expect(driver.handOver(booking)).rejects.toMatchObject({
      code: 'saved_card_missing',
    });
  });

  test('is refused when the deposit is declined', async () => {
    const booking = await driver.bookRental();
    await keepOnlyDeclinedCard();

    await expect(driver.handOver(booking)).rejects.toMatchObject({
      code: 'deposit_declined',
      details: { declineReason: 'insufficient_funds' },
    });
    expect((await driver.readBooking(booking)).status).toBe('confirmed');
  });

  describe('after its reply from the provider is lost', () => {
    let booking;

    beforeEach(async () => {
      const confirmed = await driver.bookRental();
      backend.context.paymentProvider.injectFault({
        method: 'confirmIntent',
        timing: 'after',
      });
      await expect(driver.handOver(confirmed)).rejects.toMatchObject({
        code: 'deposit_pending',
      });
      booking = await driver.readBooking(confirmed);
    });

    test('a second attempt reuses the deposit', async () => {
      await driver.handOver(booking);

      expect((await driver.readLedgerTotals()).heldCents).toBe(64_400);
    });

    test('a deposit at the desk releases the one on the card', async () => {
      await driver.handOver(booking, { depositMethod: 'desk' });

      expect((await driver.readLedgerTotals()).heldCents).toBe(14_400);
    });

    test('a cancellation releases the deposit', async () => {
      await driver.runAction('cancelAsAgent', booking);

      expect((await driver.readLedgerTotals()).heldCents).toBe(0);
    });
  });
});

describe('return', () => {
  const FUEL = { reason: 'fuel', amountCents: 3_000 };
  const DAMAGE = { reason: 'damage', amountCents: 70_000 };

  test('captures the price and releases the deposit', async () => {
    await driver.returnRental(await startRental());

    expect(await driver.readLedgerTotals()).toEqual({
      heldCents: 0,
      capturedCents: 14_400,
      refundedCents: 0,
    });
  });

  test('takes extra km and other charges from the deposit in one capture', async () => {
    const booking = await driver.returnRental(await startRental(), {
      odometerKm: 10_680,
      charges: [FUEL],
    });

    expect(booking.settlements[1].items).toEqual([
      { reason: 'extra_km', amountCents: 2_000 },
      FUEL,
    ]);
    expect(await driver.readLedgerTotals()).toEqual({
      heldCents: 0,
      capturedCents: 19_400,
      refundedCents: 0,
    });
  });

  test('charges the saved card with what exceeds the deposit', async () => {
    const booking = await driver.returnRental(await startRental(), {
      charges: [DAMAGE],
    });

    expect(booking.settlements.map(({ amountCents }) => amountCents)).toEqual([
      14_400, 50_000, 20_000,
    ]);
  });

  test('records a charge on a desk deposit as paid in person', async () => {
    const booking = await driver.returnRental(
      await startRental({ depositMethod: 'desk' }),
      { charges: [FUEL] },
    );

    expect(booking.settlements[0]).toMatchObject({
      method: 'in_person',
      items: [FUEL],
    });
  });

  test('charges the saved card when the deposit has lapsed', async () => {
    const handedOver = await startRental();
    const booking = await driver.runJobAfter(6 * DAY_MS, handedOver);
    backend.context.clock.advanceBy(25 * DAY_MS);

    await driver.returnRental(booking, { charges: [FUEL] });

    expect((await driver.readLedgerTotals()).capturedCents).toBe(17_400);
  });

  test('refuses an odometer below the one at handover', async () => {
    await expect(
      driver.returnRental(await startRental(), { odometerKm: 9_999 }),
    ).rejects.toMatchObject({
      code: 'odometer_below_handover',
      details: { handoverKm: 10_000 },
    });
  });

  test('frees the unit', async () => {
    await driver.returnRental(await startRental());

    expect(await driver.readInventory()).toMatchObject({
      unitCount: 3,
      reservations: [],
    });
  });

  test('moves the unit of a one-way rental to the other branch', async () => {
    await backend.saveDocument('branches', buildBranch({ id: 'roma-termini' }));
    const booking = await driver.bookRental({
      search: { returnBranchId: 'roma-termini' },
      expectedPayableCents: 19_400,
    });

    await driver.returnRental(await driver.handOver(booking));

    expect(await backend.listAll('inventory')).toMatchObject([
      { branchId: 'milano-centrale', unitCount: 2, reservations: [] },
      { branchId: 'roma-termini', unitCount: 1, reservations: [] },
    ]);
  });
});

describe('a later charge', () => {
  const FINE = { reason: 'fine', amountCents: 8_700 };
  let completed;

  beforeEach(async () => {
    completed = await driver.returnRental(await startRental());
  });

  function addFine() {
    return driver.runAction('addLaterCharge', completed, { charge: FINE });
  }

  test('goes to the saved card', async () => {
    await addFine();

    expect((await driver.readLedgerTotals()).capturedCents).toBe(23_100);
  });

  test('is owed when the card is declined', async () => {
    await keepOnlyDeclinedCard();

    expect(await addFine()).toMatchObject({
      owedItems: [FINE],
      hasUnpaidFee: true,
    });
  });

  test('is owed when there is no card', async () => {
    await deleteSavedCards();

    expect((await addFine()).owedItems).toEqual([FINE]);
  });

  test('is refused when repeated, because the booking has changed', async () => {
    await addFine();

    await expect(addFine()).rejects.toMatchObject({ code: 'booking_changed' });
  });
});
