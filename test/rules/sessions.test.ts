import { collection, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import {
  AGENT_ID,
  buildMessageFields,
  isAllowed,
  OTHER_ID,
  OWNER_ID,
  setUpRules,
} from './rulesEnvironment';

const rules = setUpRules();

function canReadBooking(firestore, bookingId = 'booking-1') {
  return isAllowed(getDoc(doc(firestore, 'bookings', bookingId)));
}

beforeEach(() =>
  rules.saveDocument('bookings/booking-1', { userId: OWNER_ID }),
);

test('a customer can read a document that does not exist yet', async () => {
  expect(await canReadBooking(rules.clients.owner, 'missing')).toBe(true);
});

test('a guest cannot learn that a document does not exist', async () => {
  expect(await canReadBooking(rules.clients.guest, 'missing')).toBe(false);
});

describe('a token without a verified email', () => {
  const connectUnverified = () =>
    rules.connectAs(OWNER_ID, { email_verified: false });

  test('cannot read a booking', async () => {
    expect(await canReadBooking(connectUnverified())).toBe(false);
  });

  test('cannot read the profile', async () => {
    expect(
      await isAllowed(getDoc(doc(connectUnverified(), 'users', OWNER_ID))),
    ).toBe(false);
  });

  test('cannot change the profile', async () => {
    expect(
      await isAllowed(
        updateDoc(doc(connectUnverified(), 'users', OWNER_ID), {
          language: 'it',
        }),
      ),
    ).toBe(false);
  });
});

describe('the token of a deleted account', () => {
  beforeEach(() => rules.deleteDocument(`users/${OWNER_ID}`));

  test('cannot read a retained booking', async () => {
    expect(await canReadBooking(rules.clients.owner)).toBe(false);
  });

  test('cannot send a message', async () => {
    expect(
      await isAllowed(
        setDoc(
          doc(collection(rules.clients.owner, 'messages')),
          buildMessageFields(),
        ),
      ),
    ).toBe(false);
  });

  test('cannot create the profile again', async () => {
    expect(
      await isAllowed(
        setDoc(doc(rules.clients.owner, 'users', OWNER_ID), { language: 'it' }),
      ),
    ).toBe(false);
  });

  test('sees that the profile is gone', async () => {
    expect(
      (await getDoc(doc(rules.clients.owner, 'users', OWNER_ID))).exists(),
    ).toBe(false);
  });
});

describe('the agent role', () => {
  test('ends when the agent document is deleted', async () => {
    await rules.deleteDocument(`agents/${AGENT_ID}`);

    expect(await canReadBooking(rules.clients.agent)).toBe(false);
  });

  test('needs the claim as well as the document', async () => {
    await rules.saveDocument(`agents/${OTHER_ID}`, {
      email: 'marco@example.com',
    });

    expect(await canReadBooking(rules.clients.other)).toBe(false);
  });
});
