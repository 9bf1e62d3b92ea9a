import { doc, setDoc } from 'firebase/firestore';

import {
  buildMessageFields,
  isAllowed,
  OTHER_ID,
  OWNER_ID,
  setUpRules,
} from './rulesEnvironment';

const rules = setUpRules();

const MESSAGE_ID = 'AbCdEfGhIjKlMnOpQrSt';

function canSendMessage(overrides, messageId = MESSAGE_ID) {
  return isAllowed(
    setDoc(
      doc(rules.clients.owner, 'messages', messageId),
      buildMessageFields(overrides),
    ),
  );
}

beforeEach(() =>
  Promise.all([
    rules.saveDocument('bookings/own', {
      userId: OWNER_ID,
      reference: 'K7M2QX',
    }),
    rules.saveDocument('bookings/foreign', {
      userId: OTHER_ID,
      reference: 'P4X9TB',
    }),
  ]),
);

test.each([
  ['of 4,000 characters', { body: 'è'.repeat(4000) }],
  [
    'that is only their own photo',
    { body: '', imageFileId: `${OWNER_ID}-${MESSAGE_ID}` },
  ],
  ['about their own booking', { bookingId: 'own', bookingReference: 'K7M2QX' }],
])('a customer can send a message %s', async (_description, overrides) => {
  expect(await canSendMessage(overrides)).toBe(true);
});

test.each([
  ['of 4,001 characters', { body: 'a'.repeat(4001) }],
  ['that is empty', { body: '' }],
  ['in the thread of another customer', { userId: OTHER_ID }],
  ['as an agent', { author: 'agent' }],
  ['that is already sent', { state: 'sent' }],
  ['with a time of their own', { sentAt: new Date(0) }],
  ['with a card', { card: { kind: 'identity_verified' } }],
  ['with an unknown field', { isUrgent: true }],
  [
    'with the photo of another customer',
    { imageFileId: `${OTHER_ID}-${MESSAGE_ID}` },
  ],
  [
    'about the booking of another customer',
    { bookingId: 'foreign', bookingReference: 'P4X9TB' },
  ],
  [
    'with the wrong reference for their booking',
    { bookingId: 'own', bookingReference: 'P4X9TB' },
  ],
  ['with a reference but no booking', { bookingReference: 'K7M2QX' }],
])('a customer cannot send a message %s', async (_description, overrides) => {
  expect(await canSendMessage(overrides)).toBe(false);
});

test('a customer cannot take the id of a notification', async () => {
  expect(await canSendMessage({}, 'card-booking-1-confirmed')).toBe(false);
});

test('a customer cannot replace a message that they sent', async () => {
  await canSendMessage({});

  expect(await canSendMessage({ body: 'Edited' })).toBe(false);
});
