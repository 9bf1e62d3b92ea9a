import { FIRESTORE_ORIGIN, FUNCTIONS_ORIGIN } from '../../dev/stack/addresses';
import { bookRental, expect, test } from './support';
import { createChatDriver, replyAsAgent } from './support/chat';
import { readStoredText } from './support/storedFiles';

/** Signs in, and waits until the phone has stored the booking, which the test has not opened. */
async function openWithStoredBooking({ page, app, customer }) {
  const booking = await bookRental(customer);
  await app.open(customer);
  await expect.poll(() => readStoredText(page)).toContain(booking.reference);
  return booking;
}

const openBookings = page =>
  page.getByRole('tab', { name: 'Bookings' }).click();
const getBookingRow = (page, { reference }) =>
  page.getByRole('button').filter({ hasText: reference });

test('after a restart offline, the customer is signed in and both bookings show with their age', async ({
  page,
  app,
  customer,
}) => {
  const firstBooking = await bookRental(customer, {
    vehicleId: 'volkswagen-golf',
    dayCount: 2,
  });
  const secondBooking = await openWithStoredBooking({ page, app, customer });

  await app.goOffline();
  await app.restart();
  await openBookings(page);

  await expect(page.getByText(/You're offline · updated/)).toBeVisible();
  await expect(getBookingRow(page, firstBooking)).toBeVisible();
  await getBookingRow(page, secondBooking).click();
  await expect(
    page.getByRole('heading', { name: `Rental ${secondBooking.reference}` }),
  ).toBeVisible();
});

test('with a network but no server, bookings show with their age, and an action fails and can be retried', async ({
  page,
  app,
  customer,
}) => {
  const booking = await openWithStoredBooking({ page, app, customer });
  const isServerUrl = url =>
    [FIRESTORE_ORIGIN, FUNCTIONS_ORIGIN].includes(url.origin);
  // A request that is never answered, so that only the app's timeouts can end it.
  await page.route(isServerUrl, () => undefined);

  await app.restart();
  await openBookings(page);
  await expect(page.getByText(/We can't reach Corsia · updated/)).toBeVisible();
  await getBookingRow(page, booking).click();
  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByRole('button', { name: 'Cancel for free' }).click();

  await expect(
    page.getByText("We can't reach Corsia right now."),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Cancel for free' }),
  ).toBeEnabled();
});

test('A, B and C queued before a restart, then the agent’s D, arrive in order, once each', async ({
  page,
  app,
  agent,
  customer,
  t,
}) => {
  const chat = createChatDriver(page, t);
  await app.open(customer);
  await chat.open();
  await app.goOffline();
  for (const text of ['A', 'B', 'C']) {
    await chat.sendText(text);
  }

  await app.restart();
  await chat.open();
  await app.goOnline();
  await expect(chat.thread.getByText('Sent')).toHaveCount(3);
  await replyAsAgent(agent, customer, { body: 'D' });

  // The list is inverted, so the newest message comes first in the page.
  await expect(chat.thread.getByText(/^[A-D]$/)).toHaveText([
    'D',
    'C',
    'B',
    'A',
  ]);
});

test('after sign-out, the next customer finds nothing of the first, on screen or in storage', async ({
  page,
  app,
  customer,
  createCustomer,
}) => {
  const booking = await openWithStoredBooking({ page, app, customer });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => readStoredText(page)).not.toContain(customer.id);
  await app.open(await createCustomer());
  await openBookings(page);

  await expect(page.getByText('No trips yet')).toBeVisible();
  expect(await readStoredText(page)).not.toMatch(
    new RegExp([customer.id, customer.email, booking.reference].join('|')),
  );
});

test('with every stored file truncated, the app starts and loads its data again', async ({
  page,
  app,
  customer,
}) => {
  const booking = await openWithStoredBooking({ page, app, customer });
  await page.goto('/favicon.svg');
  await page.evaluate(async () => {
    const awaitRequest = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const store = (await awaitRequest(indexedDB.open('corsia-files')))
      .transaction('files', 'readwrite')
      .objectStore('files');
    for (const file of await awaitRequest(store.getAll())) {
      await awaitRequest(
        store.put({ ...file, bytes: file.bytes.slice(0, 20) }),
      );
    }
  });

  await app.restart();
  await openBookings(page);

  await expect(getBookingRow(page, booking)).toBeVisible();
});
