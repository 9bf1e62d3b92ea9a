import { randomUUID } from 'node:crypto';

import { findTrackedFlight, MINUTE_MS } from '@corsia/domain';

import { reportFakeFlight } from '../../dev/fakes/fakeFlightClient';
import { getTimeInDays } from '../../dev/seed/getTimeInDays';
import { bookAirportPickup, getTimeInHours } from '../e2e/support/bookTransfer';
import { createChatDriver } from '../e2e/support/chat';
import { createCheckoutSteps } from '../e2e/support/checkoutSteps';
import { fulfillCallable } from '../e2e/support/interception';
import { createTransferSteps, startRide } from '../e2e/support/transferSteps';
import { buildTransferSearch } from '../factories/transfer';
import { expect, test } from './support';

async function closeSheet(page, t) {
  await page.getByRole('button', { name: t('common:actions.close') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Leaves calls to `publicApi` unanswered. The returned function fails them, and all later ones. */
async function holdPublicCalls(page) {
  let failCalls;
  const failureSignal = new Promise(resolve => {
    failCalls = resolve;
  });
  await page.route('**/publicApi', async route => {
    await failureSignal;
    await fulfillCallable(route, {
      error: { status: 'INTERNAL', message: 'INTERNAL' },
    });
  });
  return failCalls;
}

test('form', async ({ page, app, t, captureScreen }) => {
  const transfer = createTransferSteps(page, t);
  await app.open();
  await transfer.openForm('chauffeur');
  await captureScreen('form-empty');

  await transfer.getButton('transfer:form.getQuote').click();
  await captureScreen('form-errors');

  await transfer.getButton('transfer:schedule.date').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('schedule');
  await closeSheet(page, t);

  await page.getByRole('switch').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('airports');
  await closeSheet(page, t);

  await transfer.chooseAirportRoute();
  await transfer.enterFlightNumber('611');
  await expect(
    page.getByText(t('transfer:errors.flight_number_invalid')),
  ).toBeVisible();
  await captureScreen('flight-error');
  await closeSheet(page, t);

  await transfer.enterFlightNumber('az 611');
  await expect(page.getByText('10:05', { exact: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('form');

  await transfer.getButton('transfer:form.getQuote').click();
  await expect(transfer.getOffers()).toHaveCount(4);
  await captureScreen('quote');

  await app.goOffline();
  await expect(transfer.getContinueButton()).toBeDisabled();
  await captureScreen('quote-offline');
});

test('addresses', async ({ page, app, t, captureScreen }) => {
  const transfer = createTransferSteps(page, t);
  await app.open();
  await transfer.openForm('chauffeur');
  await transfer.chooseAddress('pickup', 'colosseum', 'Colosseo');
  await app.denyLocation();
  await transfer.getButton('transfer:address.dropOff').click();
  await transfer.getButton('transfer:address.currentPosition').click();
  await expect(
    page.getByText(t('transfer:address.locationDenied')),
  ).toBeVisible();
  await captureScreen('address-location-denied');

  await transfer.getSearchBox().fill('firenze');
  await expect(page.getByText(t('transfer:address.credit'))).toBeVisible();
  await captureScreen('address-results');

  await transfer.getSearchBox().fill('qwxz');
  await expect(
    page.getByText(t('transfer:address.noMatchTitle')),
  ).toBeVisible();
  await captureScreen('address-no-match');

  await transfer.getSearchBox().fill('Via Roma 12, Como');
  await page.getByRole('button', { name: /^Via Roma 12, Como/ }).click();
  await expect(page.getByRole('heading', { name: 'Como' })).toBeVisible();
  await captureScreen('address-pin');

  await page.getByRole('button', { name: t('common:actions.back') }).click();
  await app.goOffline();
  await transfer.getSearchBox().fill('milano');
  await expect(page.getByText(t('common:offline.message'))).toBeVisible();
  await captureScreen('address-offline');
});

test(
  'expired quote',
  { tag: '@clock' },
  async ({ page, app, clock, t, captureScreen }) => {
    const transfer = createTransferSteps(page, t);
    await app.open();
    await transfer.openForm('chauffeur');
    await transfer.chooseAirportRoute();
    await transfer.increase('luggage', 3);
    await transfer.getButton('transfer:form.getQuote').click();
    await expect(transfer.getOffers()).toHaveCount(4);
    await captureScreen('quote-luggage');

    await clock.advanceBy(16 * MINUTE_MS);
    await expect(transfer.getButton('transfer:quote.requote')).toBeVisible();
    await captureScreen('quote-expired');
  },
);

test('group request', async ({ page, app, customer, t, captureScreen }) => {
  const transfer = createTransferSteps(page, t);
  await app.open(customer);
  await transfer.openForm('minibus');
  await transfer.chooseAddress('pickup', 'milan', 'Milano, ');
  await transfer.chooseAddress('dropOff', 'bellagio', 'Bellagio');
  await page.getByRole('radio', { name: '30' }).click();
  await page
    .getByRole('radio', { name: t('transfer:occasions.wedding') })
    .click();
  await transfer
    .getButton('transfer:form.requestQuote')
    .scrollIntoViewIfNeeded();
  await captureScreen('minibus');

  await transfer.getButton('transfer:form.requestQuote').click();
  await expect(transfer.getButton('transfer:group.send')).toBeVisible();
  await captureScreen('group-request');

  await transfer.getButton('transfer:group.send').click();
  await expect(page.getByText(t('transfer:group.sentTitle'))).toBeVisible();
  await captureScreen('group-request-sent');
});

test('slow server, then a server error', async ({
  page,
  app,
  t,
  captureScreen,
}) => {
  const transfer = createTransferSteps(page, t);
  await app.open();
  await transfer.openForm('chauffeur');
  await transfer.chooseAddress('pickup', 'colosseum', 'Colosseo');
  await transfer.chooseAddress('dropOff', 'tivoli', 'Tivoli');

  const failQuote = await holdPublicCalls(page);
  await transfer.getButton('transfer:form.getQuote').click();
  await captureScreen('form-busy');
  failQuote();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen('form-server-error');

  await transfer.getButton('transfer:address.dropOff').click();
  const failSearch = await holdPublicCalls(page);
  await transfer.getSearchBox().fill('firenze');
  await captureScreen('address-loading');
  failSearch();
  await expect(transfer.getButton('common:actions.retry')).toBeVisible();
  await captureScreen('address-server-error');
});

test("agent's quote", async ({
  page,
  app,
  agent,
  customer,
  t,
  captureScreen,
}) => {
  const transfer = createTransferSteps(page, t);
  const request = await customer.callApi('submitGroupRequest', {
    requestId: randomUUID(),
    search: buildTransferSearch({
      mode: 'minibus',
      passengers: 30,
      scheduledAt: getTimeInDays(20),
    }),
  });
  await agent.callApi('answerGroupRequest', {
    groupRequestId: request.id,
    vehicleClass: 'minibus',
    totalCents: 54_000,
  });
  await app.open(customer);
  await createChatDriver(page, t).open();

  const failQuote = await holdPublicCalls(page);
  await transfer.getButton('chat:cardActions.viewQuote').click();
  await captureScreen('quote-loading');
  failQuote();
  await expect(transfer.getButton('common:actions.retry')).toBeVisible();
  await captureScreen('quote-server-error');

  await page.unroute('**/publicApi');
  await transfer.getButton('common:actions.retry').click();
  await expect(transfer.getContinueButton()).toBeEnabled();
  await captureScreen('quote-from-agent');
});

test('flight', async ({ page, app, customer, t, captureScreen }) => {
  const transfer = createTransferSteps(page, t);
  const booking = await bookAirportPickup(customer, getTimeInHours(30));
  await reportFakeFlight(findTrackedFlight(booking), 'delayed', 40);
  await app.open(customer);
  await createCheckoutSteps(page, t).openBooking(booking);
  await expect(
    page.getByText(t('transfer:flight.late', { minuteCount: 40 })),
  ).toBeVisible();
  await captureScreen('flight-delayed');

  await transfer
    .getButton('transfer:details.urgentHelp')
    .scrollIntoViewIfNeeded();
  await captureScreen('trip-facts');

  await reportFakeFlight(findTrackedFlight(booking), 'cancelled');
  await page
    .getByText(t('transfer:flight.cancelledNote'))
    .scrollIntoViewIfNeeded();
  await captureScreen('flight-cancelled');

  await transfer.getButton('transfer:timeChange.flightTitle').click();
  await transfer.enterFlightNumber('LH232');
  await expect(transfer.getButton('transfer:timeChange.save')).toBeEnabled();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('time-change');
});

test('live ride', async ({ page, app, agent, customer, t, captureScreen }) => {
  const transfer = createTransferSteps(page, t);
  const booking = await bookAirportPickup(customer, getTimeInHours(30));
  const ride = await startRide(agent, booking);
  await ride.postPosition({ lat: 45.66, lng: 8.7 }, Date.now() - 4 * MINUTE_MS);
  await app.open(customer);
  await createCheckoutSteps(page, t).openBooking(booking);
  await expect(transfer.getButton('transfer:details.followRide')).toBeVisible();
  await captureScreen('driver-on-the-way');

  await transfer.getButton('transfer:details.followRide').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen('ride-stale');

  await ride.postPosition({ lat: 45.65, lng: 8.708 });
  await expect(
    page.getByRole('timer', {
      name: t('transfer:ride.eta', { minuteCount: 9 }),
    }),
  ).toBeVisible();
  await captureScreen('ride');

  await ride.advanceTo('arrived');
  await ride.advanceTo('in_progress');
  await ride.postPosition({ lat: 45.57, lng: 8.9 });
  await expect(
    page.getByText(t('transfer:ride.statuses.in_progress')),
  ).toBeVisible();
  await app.goOffline();
  await captureScreen('ride-offline');
});
