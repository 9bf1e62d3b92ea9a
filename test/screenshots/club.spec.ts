import { DAY_MS } from '@corsia/domain';

import { bookTransfer } from '../e2e/support/bookTransfer';
import { createCheckoutSteps } from '../e2e/support/checkoutSteps';
import {
  completeRental,
  completeRide,
  createClubSteps,
} from '../e2e/support/clubSteps';
import {
  fulfillOperation,
  interceptOperation,
  stallListeners,
} from '../e2e/support/interception';
import { buildPointsEntry } from '../factories/club';
import { bookRental, expect, test } from './support';

const ENTRIES = [
  { delta: 144 },
  { delta: 1_000, reason: 'referral', bookingReference: null },
  { delta: 500, reason: 'reversal' },
  { delta: -500, reason: 'redeem' },
  { delta: -24, reason: 'reversal' },
  { delta: 120 },
];

async function saveEntries(database, { id: userId }) {
  for (const [index, fields] of ENTRIES.entries()) {
    const entry = buildPointsEntry({
      ...fields,
      id: `${userId}-${index}`,
      userId,
      createdAt: Date.now() - index * 9 * DAY_MS,
    });
    await database.getReference('pointsEntries', entry.id).set(entry);
  }
}

test('guest and empty account', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  const club = createClubSteps(page, t);
  await app.open();
  await club.openClub();
  await expect(page.getByText(/900/)).toBeVisible();
  await captureScreen('guest');

  await app.open(customer);
  await club.openClub();
  await expect(page.getByText(t('club:history.empty.title'))).toBeVisible();
  await captureScreen('empty');
});

test('member', async ({
  page,
  app,
  createCustomer,
  database,
  t,
  captureScreen,
}) => {
  const club = createClubSteps(page, t);
  const customer = await createCustomer({
    pointsBalance: 1_240,
    lifetimePoints: 1_240,
    tier: 'silver',
  });
  await saveEntries(database, customer);
  await app.open(customer);
  await club.openClub();
  await expect(club.getRedeemButton()).toBeEnabled();
  await captureScreen('member');

  await club.getRedeemButton().click();
  await captureScreen('redeem');

  await club.confirmRedemption();
  await expect(page.getByText(t('club:vouchers.title'))).toBeVisible();
  await captureScreen('voucher');

  await page
    .getByText(t('club:benefits.spend.subtitle'))
    .scrollIntoViewIfNeeded();
  await captureScreen('recent-history');

  await page.getByRole('button', { name: t('club:history.seeAll') }).click();
  await captureScreen('history');

  await app.goOffline();
  await app.restart();
  await club.openClub();
  await expect(club.getRedeemButton()).toBeDisabled();
  await captureScreen('offline');
});

test('loading, then unreachable', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  await stallListeners(page);
  await app.open(customer);
  await createClubSteps(page, t).openClub();
  await captureScreen('loading');

  await expect(
    page.getByRole('heading', { name: t('common:loadFailed') }),
  ).toBeVisible();
  await captureScreen('error');
});

test('Book again, rental', async ({
  page,
  app,
  agent,
  customer,
  t,
  captureScreen,
}) => {
  await completeRental(
    agent,
    await bookRental(customer, { extraIds: ['child-seat'] }),
  );
  await app.open(customer);
  const card = createCheckoutSteps(page, t).getButtonStartingWith(
    'Volkswagen Golf, Milano Centrale',
  );
  await card.scrollIntoViewIfNeeded();
  await captureScreen('book-again-home');

  await card.click();
  await expect(
    createClubSteps(page, t).getBookAgainContinueButton(),
  ).toBeEnabled();
  await captureScreen('book-again-rental');

  await interceptOperation(page, 'searchRentals', route =>
    fulfillOperation(route, { vehicles: [], extras: [] }),
  );
  await page.getByRole('radio', { checked: false }).first().click();
  await expect(page.getByText(t('bookAgain:soldOut'))).toBeVisible();
  await captureScreen('book-again-sold-out');
});

test('Book again, transfer', async ({
  page,
  app,
  agent,
  customer,
  t,
  captureScreen,
}) => {
  const checkout = createCheckoutSteps(page, t);
  const booking = await bookTransfer(customer, { isAirportTransfer: true });
  await completeRide(agent, booking);
  await app.open(customer);
  await checkout.openBookingsTab();
  await page.getByRole('tab', { name: t('bookings:list.past') }).click();
  await checkout.openBooking(booking);
  await captureScreen('book-again-booking');

  await checkout.getButtonStartingWith(t('bookAgain:title')).click();
  await expect(
    createClubSteps(page, t).getBookAgainContinueButton(),
  ).toBeEnabled();
  await captureScreen('book-again-transfer');
});
