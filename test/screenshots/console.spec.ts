import { readFileSync } from 'node:fs';

import { MINUTE_MS } from '@corsia/domain';

import { FAKE_DRIVER } from '../../dev/fakes/fakeDriver';
import {
  bookAirportPickup,
  bookTransfer,
  getTimeInHours,
} from '../e2e/support/bookTransfer';
import { createChatDriver, replyAsAgent } from '../e2e/support/chat';
import { handOverRental, requestSubscription } from '../e2e/support/clubSteps';
import {
  createConsoleSteps,
  requestGroupQuote,
  submitIdentityPhotos,
} from '../e2e/support/consoleSteps';
import {
  bookRental,
  expect,
  expectAccessible,
  test as screenshotTest,
} from './support';

const WIDE_VIEWPORT = { width: 1920, height: 1080 };

const test = screenshotTest.extend({
  steps: ({ consolePage, language }, provide) =>
    provide(createConsoleSteps(consolePage, language)),

  /** Waits for the data, runs axe, and captures the console at 1280 and 1920 pixels. */
  capturePage: ({ consolePage, captureScreen }, provide) =>
    provide(async name => {
      const viewport = consolePage.viewportSize();
      await expect(consolePage.locator('.skeleton')).toHaveCount(0);
      await expectAccessible(consolePage);
      await captureScreen(`${name}-1280`, consolePage);
      await consolePage.setViewportSize(WIDE_VIEWPORT);
      await captureScreen(`${name}-1920`, consolePage);
      await consolePage.setViewportSize(viewport);
    }),
});

// Each test runs axe and two captures on several pages.
test.slow();

/** One of the preview camera's pictures, as a JPEG in base64. */
async function renderSamplePhoto(context, name) {
  const page = await context.newPage();
  await page.setViewportSize({ width: 900, height: 900 });
  await page.setContent(
    readFileSync(`dev/preview/device/camera/${name}.svg`, 'utf8'),
  );
  return (await page.locator('svg').screenshot({ type: 'jpeg' })).toString(
    'base64',
  );
}

test('sign-in', async ({ consolePage, customer, steps, capturePage }) => {
  await consolePage.getByLabel(steps.t('auth.email')).fill('agent@example');
  await consolePage.keyboard.press('Enter');
  await capturePage('signIn');
  await steps.signIn(customer.email);
  await capturePage('noAccess');
});

test('today and a transfer', async ({
  agent,
  createCustomer,
  steps,
  capturePage,
}) => {
  const { t } = steps;
  const customer = await createCustomer({
    firstName: 'Alessandra',
    lastName: 'Dell’Acqua Visconti',
  });
  const landingAt = getTimeInHours(4);
  const booking = await bookAirportPickup(customer, landingAt);
  await agent.callApi('recordFlightStatus', {
    bookingId: booking.id,
    status: 'delayed',
    estimatedArr: landingAt + 40 * MINUTE_MS,
    terminal: '1',
  });
  await steps.signIn();

  await capturePage('today');
  await steps.followLinks(t('bookings.all.title'));
  await capturePage('allBookings');
  await steps.searchBookings('Rossi');
  await capturePage('invalidSearch');
  await steps.openBooking(booking);
  await steps.runAction(t('bookings.actions.assignDriver.label'), {
    [t('bookings.actions.assignDriver.firstName')]: FAKE_DRIVER.driverFirstName,
    [t('bookings.actions.assignDriver.plate')]: FAKE_DRIVER.plate,
  });
  await capturePage('transfer');
  await steps.getButton(t('bookings.actions.recordFlightStatus.label')).click();
  await capturePage('flightStatus');
});

test('a rental and its invoices', async ({
  consolePage,
  agent,
  customer,
  steps,
  capturePage,
}) => {
  const { t } = steps;
  const booking = await bookRental(customer, { extraIds: ['child-seat'] });
  await handOverRental(agent, booking, {
    odometerKm: 12_000,
    depositMethod: 'saved_card',
  });
  await steps.signIn();
  await steps.openBooking(booking);

  await steps.getButton(t('bookings.actions.returnRental.label')).click();
  await steps.getButton(t('bookings.actions.addLaterCharge.label')).click();
  await steps.fillDialog({
    [t('bookings.trip.returnOdometer')]: '12900',
    [t('common.amount')]: '24,50',
  });
  await capturePage('return');
  await steps.submitDialog();
  await expect(
    steps
      .getPanel(t('bookings.documents.title'))
      .getByText(t('invoices.statuses.awaiting_details')),
  ).toHaveCount(2);
  await capturePage('rental');

  await steps.followLinks(t('invoices.title'));
  await capturePage('invoices');
  await steps.followLinks(t('invoices.waiting.title'));
  await capturePage('waitingInvoices');
  await steps.getButton(t('invoices.details.label')).first().click();
  await consolePage.locator('[type=submit]').click();
  await capturePage('billingDetails');
});

test('chat', async ({
  page,
  app,
  agent,
  createCustomer,
  steps,
  capturePage,
  t,
}) => {
  const customer = await createCustomer({
    firstName: 'Francesca',
    lastName: 'Romano',
  });
  const chat = createChatDriver(page, t);
  await bookTransfer(customer);
  await app.open(customer);
  await chat.open();
  await chat.sendText('Buongiorno, dove trovo l’autista a Malpensa?');
  await replyAsAgent(agent, customer, {
    body: 'Agli arrivi del Terminal 1, con un cartello con il suo nome.',
  });
  await chat.attachPhoto();
  await chat.sendText('Grazie! Sarà un’auto come questa?');
  await steps.signIn();

  await steps.followLinks(steps.t('chat.title'), 'Francesca Romano');
  await capturePage('chat');
});

test('identity', async ({ context, createCustomer, steps, capturePage }) => {
  const customer = await createCustomer({
    isVerified: false,
    firstName: 'Matteo',
    lastName: 'Ferrari',
  });
  const document = await renderSamplePhoto(context, 'document');
  await submitIdentityPhotos(customer, {
    document,
    selfie: await renderSamplePhoto(context, 'selfie'),
    licence: document,
  });
  await steps.signIn();

  await steps.followLinks(steps.t('identity.title'), 'Matteo Ferrari');
  await capturePage('identity');
  await steps.getButton(steps.t('identity.approve.label')).click();
  await capturePage('approval');
  await steps.getButton(steps.t('common.close')).click();
  await steps.getButton(steps.t('identity.reject.label')).click();
  await capturePage('rejection');
});

test('requests', async ({ createCustomer, steps, capturePage }) => {
  const { t } = steps;
  const customer = await createCustomer({
    firstName: 'Elena',
    lastName: 'Conti',
  });
  await requestGroupQuote(customer);
  await requestSubscription(customer);
  await steps.signIn();

  await steps.followLinks(t('requests.title'), 'Elena Conti');
  await capturePage('groupRequest');
  await steps.followLinks(t('requests.subscriptions.title'));
  await capturePage('subscriptionRequests');
  await steps.followLinks('Elena Conti');
  await steps.getButton(t('requests.sendQuote')).click();
  await capturePage('subscriptionQuote');
});

test('catalogue', async ({ consolePage, steps, capturePage }) => {
  await steps.signIn();
  await steps.followLinks(steps.t('catalogue.title'));

  for (const section of [
    'branches',
    'units',
    'extras',
    'rewards',
    'vehicles',
  ]) {
    await steps.followLinks(steps.t(`catalogue.${section}.title`));
    await consolePage.getByRole('table').waitFor();
    await capturePage(section);
  }
  await steps.getButton('Volkswagen Golf').click();
  await capturePage('vehicleEditor');
});
