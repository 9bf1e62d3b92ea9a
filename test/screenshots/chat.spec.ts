import { DAY_MS, MINUTE_MS } from '@corsia/domain';

import {
  createChatDriver,
  saveMessages,
  waitUntilReplyIsSent,
} from '../e2e/support/chat';
import { stallListeners } from '../e2e/support/interception';
import { bookRental, expect, test } from './support';

const subject = { bookingId: 'booking-1', reference: 'P4X9TB' };

test('guest', async ({ page, app, t, captureScreen }) => {
  await app.open();
  await createChatDriver(page, t).open();
  await expect(page.getByText(t('chat:guest.title'))).toBeVisible();
  await captureScreen('guest');
});

test('empty thread, photo and too long a message', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  const chat = createChatDriver(page, t);
  await app.open(customer);
  await chat.open();
  await expect(page.getByText(t('chat:empty.title'))).toBeVisible();
  await captureScreen('empty');

  await chat.attachPhoto();
  await chat.input.fill('Lorem ipsum dolor sit amet. '.repeat(150));
  await captureScreen('too-long');

  await chat.sendText('Is this the car?');
  await expect(chat.thread.getByText(t('chat:states.sent'))).toBeVisible();
  await captureScreen('photo');

  await page.getByRole('button', { name: t('chat:photo.open') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('photo-viewer');
});

test('offline before the first load', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  await app.open(customer);
  await app.goOffline();
  await createChatDriver(page, t).open();
  await expect(
    page.getByRole('heading', { name: t('offline.title') }),
  ).toBeVisible();
  await captureScreen('offline');
});

test('conversation', async ({
  page,
  app,
  customer,
  database,
  t,
  captureScreen,
}) => {
  const chat = createChatDriver(page, t);
  await saveMessages(database, customer, [
    {
      ageMs: 9 * MINUTE_MS,
      bookingId: subject.bookingId,
      bookingReference: subject.reference,
    },
    {
      ageMs: 7 * MINUTE_MS,
      author: 'agent',
      body: 'Marco will wait in the Arrivals hall of Terminal 1, holding a sign with your name.',
    },
    { ageMs: 6 * MINUTE_MS, body: 'Perfect, thank you!', state: 'sent' },
  ]);
  await app.open(customer);
  await chat.open();
  await expect(chat.thread.getByText('Perfect, thank you!')).toBeVisible();
  await captureScreen('conversation');

  await app.goOffline();
  await chat.sendText('Could he bring a child seat too?');
  await captureScreen('queued');
});

test('cards', async ({ page, app, customer, database, t, captureScreen }) => {
  const chat = createChatDriver(page, t);
  const cards = [
    {
      ageMs: DAY_MS,
      card: {
        ...subject,
        kind: 'booking_confirmed',
        pickupAt: Date.now() + DAY_MS,
      },
    },
    {
      ageMs: 9 * MINUTE_MS,
      card: {
        ...subject,
        kind: 'driver_assigned',
        driverFirstName: 'Marco',
        plate: 'GH 482 KT',
      },
    },
    {
      ageMs: MINUTE_MS,
      card: {
        kind: 'subscription_quote',
        subscriptionRequestId: 'request-1',
        monthlyFeeCents: 58_900,
        months: 12,
      },
    },
  ];
  await saveMessages(
    database,
    customer,
    cards.map(fields => ({ ...fields, author: 'agent', body: '' })),
  );
  await app.open(customer);
  await chat.open();
  await expect(
    page.getByRole('button', { name: t('chat:cardActions.viewQuote') }),
  ).toBeVisible();
  await captureScreen('cards');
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
  await createChatDriver(page, t).open();
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen('loading');

  await expect(
    page.getByRole('heading', { name: t('loadFailed') }),
  ).toBeVisible();
  await captureScreen('error');
});

test('attached booking, then a refusal', async ({
  page,
  app,
  customer,
  database,
  t,
  captureScreen,
}) => {
  const chat = createChatDriver(page, t);
  const booking = await bookRental(customer);
  await waitUntilReplyIsSent(database, customer);
  await app.open(customer);
  await chat.open();
  await page
    .getByRole('button', { name: t('chat:cardActions.viewBooking') })
    .click();
  await page.getByRole('button', { name: t('bookings:detail.chat') }).click();
  await chat.input.fill('Can I pick it up earlier?');
  await captureScreen('attached-booking');

  // The rules refuse a message whose reference is not the booking's.
  await database
    .getReference('bookings', booking.id)
    .update({ reference: 'K7M2QX' });
  await chat.sendText('Can I pick it up earlier?');
  await expect(
    page.getByRole('button', { name: t('actions.retry') }),
  ).toBeVisible();
  await captureScreen('refused');
});
