import { findTrackedFlight, formatRomeTime, MINUTE_MS } from '@corsia/domain';

import { reportFakeFlight } from '../../dev/fakes/fakeFlightClient';
import { expect, listUserDocuments, test } from './support';
import { bookAirportPickup, getTimeInHours } from './support/bookTransfer';
import { createCheckoutSteps } from './support/checkoutSteps';
import { createTransferSteps, startRide } from './support/transferSteps';

test(
  'acceptance 5: a quote older than 15 minutes shows Re-quote and blocks Checkout',
  { tag: '@clock' },
  async ({ page, app, customer, clock, t }) => {
    const transfer = createTransferSteps(page, t);
    const confirmButton = page.getByRole('button', { name: /^Confirm ·/ });
    await app.open(customer);
    await transfer.openForm('chauffeur');
    await transfer.chooseAirportRoute();
    await transfer.getButton('transfer:form.getQuote').click();
    await expect(page.getByRole('timer')).toHaveText(/15:00|14:\d\d/);

    await clock.advanceBy(16 * MINUTE_MS);
    await expect(page.getByText('Expired', { exact: true })).toBeVisible();
    await expect(transfer.getContinueButton()).toBeHidden();

    await page.getByRole('button', { name: 'Re-quote' }).click();
    await transfer.getContinueButton().click();
    await expect(confirmButton).toBeEnabled();

    await clock.advanceBy(16 * MINUTE_MS);
    await expect(confirmButton).toBeDisabled();

    await page.getByRole('button', { name: 'Re-quote' }).click();
    await expect(confirmButton).toBeEnabled();
  },
);

test('acceptance 6: a quote for 5 passengers shows only van and minibus', async ({
  page,
  app,
  t,
}) => {
  const transfer = createTransferSteps(page, t);
  await app.open();
  await transfer.openForm('chauffeur');
  await transfer.chooseAirportRoute();
  await transfer.increase('passengers', 3);

  await transfer.getButton('transfer:form.getQuote').click();

  await expect(transfer.getOffers()).toHaveText([
    /Van.*€147\.10/,
    /Minibus.*€283\.60/,
  ]);
});

test('acceptance 7: a flight 40 minutes late moves the pickup by 40 minutes at the same price', async ({
  page,
  app,
  customer,
  t,
}) => {
  const landingAt = getTimeInHours(5);
  const formatMinutesAfterLanding = minutes =>
    formatRomeTime(landingAt + minutes * MINUTE_MS, 'HH:mm');
  const booking = await bookAirportPickup(customer, landingAt);
  const flight = findTrackedFlight(booking);
  await reportFakeFlight(flight, 'scheduled');
  await app.open(customer);
  await createCheckoutSteps(page, t).openBooking(booking);
  await expect(page.getByText('On time')).toBeVisible();
  await expect(
    page.getByText(`Pickup${formatMinutesAfterLanding(15)}`),
  ).toBeVisible();

  await reportFakeFlight(flight, 'delayed', 40);

  await expect(page.getByText('40 min late')).toBeVisible();
  await expect(
    page.getByText(`New pickup${formatMinutesAfterLanding(55)}`),
  ).toBeVisible();
  await expect(
    page.getByText('We moved your pickup. The price stays €116.70.'),
  ).toBeVisible();
});

test('a customer books a transfer to pay in person and follows the driver live', async ({
  page,
  app,
  agent,
  customer,
  database,
  t,
}) => {
  const transfer = createTransferSteps(page, t);
  await app.open(customer);
  await transfer.openForm('chauffeur');
  await transfer.chooseAddress('pickup', 'malpnsa', 'Milano Malpensa');
  await transfer.getButton('transfer:address.dropOff').click();
  await transfer.getSearchBox().fill('Via Roma 12, Como');
  await page.getByRole('button', { name: /^Via Roma 12, Como/ }).click();
  await page.getByRole('button', { name: 'Confirm drop-off' }).click();
  await transfer.getButton('transfer:form.getQuote').click();
  await transfer.getContinueButton().click();
  await page.getByRole('radio', { name: /^Pay in person/ }).click();
  await page.getByRole('button', { name: /^Confirm ·/ }).click();
  await page.getByRole('button', { name: 'View booking' }).click();
  await expect(page.getByText('60 minutes of waiting included')).toBeVisible();

  const [booking] = await listUserDocuments(database, 'bookings', customer);
  expect(booking).toMatchObject({
    paymentMethod: 'in_person',
    trip: { dropOff: { label: 'Via Roma 12, Como' } },
  });
  const ride = await startRide(agent, booking);
  await ride.postPosition({ lat: 45.66, lng: 8.723 });
  await page.getByRole('button', { name: 'Follow your ride live' }).click();
  await expect(
    page.getByRole('heading', { name: 'Marco is on the way' }),
  ).toBeVisible();
  await expect(
    page.getByRole('timer', { name: 'Arriving in 13 min' }),
  ).toBeVisible();

  await ride.postPosition({ lat: 45.64, lng: 8.723 });
  await expect(
    page.getByRole('timer', { name: 'Arriving in 4 min' }),
  ).toBeVisible();

  await ride.advanceTo('arrived');
  await expect(
    page.getByRole('heading', { name: 'Marco has arrived' }),
  ).toBeVisible();
});
