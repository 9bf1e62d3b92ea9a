import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { createBookingsService } from '../../../src/services/bookings.service';
import { createChatService } from '../../../src/services/chat.service';
import { buildRentalBooking } from '../../factories/booking';
import { buildMessage } from '../../factories/chat';
import { NOW_MS } from '../../factories/time';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const userId = 'customer-1';
const message = {
  id: 'a'.repeat(20),
  userId,
  body: 'Hello',
  imageFileId: null,
  bookingId: null,
  bookingReference: null,
};
let environment;
let connection;

// The SDK logs each refusal by the rules as a warning.
setLogLevel('error');

beforeEach(async () => {
  await backend.saveCustomer();
  environment = await initializeTestEnvironment({
    projectId: backend.projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  connection = {
    firestore: environment
      .authenticatedContext(userId, { email_verified: true })
      .firestore(),
  };
});

afterEach(() => environment.cleanup());

async function saveDocuments(collectionName, count, buildDocument) {
  const { database } = backend.context;
  const batch = database.firestore.batch();
  for (let index = 1; index <= count; index += 1) {
    const model = buildDocument(index);
    batch.set(database.getReference(collectionName, model.id), model);
  }
  await batch.commit();
}

function readFirstSnapshot(subscription) {
  return new Promise((resolve, reject) => {
    subscription({
      onData: resolve,
      onDisconnect: () => undefined,
      onError: reject,
    });
  });
}

test('a thread of 2,000 messages delivers its newest page', async () => {
  await saveDocuments('messages', 2000, index =>
    buildMessage({ id: `message-${index}`, sentAt: NOW_MS + index }),
  );

  const page = await readFirstSnapshot(
    createChatService(connection).subscribeToMessages(userId, 30),
  );

  expect([page.length, page[0].id, page.at(-1).id]).toEqual([
    30,
    'message-2000',
    'message-1971',
  ]);
});

test('a list of 500 bookings delivers its latest page', async () => {
  await saveDocuments('bookings', 500, index =>
    buildRentalBooking({
      id: `booking-${index}`,
      status: 'completed',
      pickupAt: NOW_MS + index,
    }),
  );

  const page = await readFirstSnapshot(
    createBookingsService(connection).subscribeToPastBookings(userId, 20),
  );

  expect([page.length, page[0].id, page.at(-1).id]).toEqual([
    20,
    'booking-500',
    'booking-481',
  ]);
});

test('sending a message again succeeds and stores it once', async () => {
  const chat = createChatService(connection);

  await chat.sendMessage(message);
  await chat.sendMessage(message);

  expect(await backend.listAll('messages')).toMatchObject([
    { body: 'Hello', author: 'user', state: 'queued' },
  ]);
});

test('a message that the rules refuse rejects with forbidden', async () => {
  const sending = createChatService(connection).sendMessage({
    ...message,
    bookingId: 'missing',
    bookingReference: 'K7M2QX',
  });

  await expect(sending).rejects.toMatchObject({ code: 'forbidden' });
});
