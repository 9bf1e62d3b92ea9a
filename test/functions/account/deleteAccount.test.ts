import { parseRomeTime } from '@corsia/domain';
import { logger } from 'firebase-functions';

import { listDeletionPolicies } from '../../../functions/src/account/deletion/deletionPolicies';
import { buildRentalBooking, buildSettlement } from '../../factories/booking';
import { buildBusinessDetails } from '../../factories/documents';
import { saveTestCard } from '../../fakes/payments/saveTestCard';
import { setUpTestBackend } from '../support/testBackend';
import {
  listLoginIds,
  readLatestCode,
  readTokenUserId,
  saveCustomerWithLogin,
} from './accountSteps';

const backend = setUpTestBackend();

const USER_ID = 'customer-1';

function deleteAccount() {
  return backend.callAsCustomer(USER_ID, 'deleteAccount', {});
}

/** Scans the collections that exist in Firestore, so that it needs no list of them. */
async function listDocumentsMentioning(pattern) {
  const collections =
    await backend.context.database.firestore.listCollections();
  const snapshots = await Promise.all(
    collections.map(collection => collection.get()),
  );
  return snapshots
    .flatMap(snapshot => snapshot.docs)
    .filter(document =>
      pattern.test(JSON.stringify([document.id, document.data()])),
    )
    .map(document => document.ref.path)
    .sort();
}

function listCustomerDocuments() {
  return listDocumentsMentioning(/customer-1|giulia|Rossi/i);
}

async function saveDocumentInEveryDeletedCollection(userId) {
  for (const [collectionName, policy] of listDeletionPolicies()) {
    if (
      policy.action === 'delete' ||
      (policy.action === 'delete_by_id' && collectionName !== 'users')
    ) {
      await backend.saveDocument(collectionName, {
        id: userId,
        userId,
        inviteeId: userId,
        targetIds: { userId },
      });
    }
  }
}

function saveFile(id, purpose = 'chat_photo') {
  return backend.saveDocument('files', { id, userId: USER_ID, purpose });
}

async function saveTrip(status) {
  await backend.saveDocument(
    'bookings',
    buildRentalBooking({ id: status, status }),
  );
  await backend.saveDocument('contracts', {
    id: status,
    userId: USER_ID,
    bookingId: status,
    fileId: `${status}-contract`,
  });
  await saveFile(`${status}-contract`, 'contract');
}

async function saveInvoice(bookingId) {
  await backend.saveDocument('invoices', {
    id: 'invoice-1',
    userId: USER_ID,
    bookingId,
    pdfFileId: 'invoice-pdf',
    xmlFileId: 'invoice-xml',
  });
  await Promise.all([
    saveFile('invoice-pdf', 'invoice'),
    saveFile('invoice-xml', 'invoice'),
  ]);
}

beforeEach(() => saveCustomerWithLogin(backend));
afterEach(() => jest.restoreAllMocks());

test('leaves nothing of a customer without trips', async () => {
  await saveDocumentInEveryDeletedCollection(USER_ID);
  await backend.saveDocument('referrals', {
    id: 'friend',
    inviterId: USER_ID,
    inviteeId: 'friend',
  });
  await saveFile('identity-photo', 'identity_photo');

  await deleteAccount();

  expect(await listCustomerDocuments()).toEqual([]);
});

test('keeps only the invoices, and the booking and contract of a trip that took place', async () => {
  await Promise.all([
    saveTrip('completed'),
    saveTrip('cancelled'),
    saveTrip('no_show'),
    saveInvoice('cancelled'),
    saveFile('chat-photo'),
  ]);

  await deleteAccount();

  expect(await listCustomerDocuments()).toEqual([
    'accountDeletions/customer-1',
    'bookings/completed',
    'contracts/completed',
    'files/completed-contract',
    'files/invoice-pdf',
    'files/invoice-xml',
    'invoices/invoice-1',
  ]);
});

test.each([
  ['identityChecks', 'checkId'],
  ['groupRequests', 'groupRequestId'],
  ['subscriptionRequests', 'subscriptionRequestId'],
  ['bookings', 'bookingId'],
])(
  "erases the agents' actions on erased %s",
  async (collectionName, targetField) => {
    await backend.saveDocument(collectionName, {
      id: 'target-1',
      userId: USER_ID,
      settlements: [],
    });
    await backend.saveDocument('agentActions', {
      id: 'action-1',
      targetIds: { [targetField]: 'target-1' },
    });

    await deleteAccount();

    expect(await backend.listAll('agentActions')).toEqual([]);
  },
);

test("keeps the agents' actions on a trip that took place", async () => {
  await saveTrip('completed');
  await backend.saveDocument('agentActions', {
    id: 'action-1',
    targetIds: { bookingId: 'completed' },
  });

  await deleteAccount();

  expect(await backend.listAll('agentActions')).toHaveLength(1);
});

test("removes the customer's id from an invitee's profile and booking", async () => {
  await backend.saveDocument('users', { id: 'friend', referredBy: USER_ID });
  await backend.saveDocument('bookings', {
    id: 'booking-2',
    userId: 'friend',
    discountCode: { kind: 'referral', inviterId: USER_ID },
  });

  await deleteAccount();

  expect(await listCustomerDocuments()).toEqual([]);
});

test("invoices a cancellation fee that has no invoice yet to the customer's company", async () => {
  await backend.context.database
    .getReference('users', USER_ID)
    .update({ invoiceDetails: buildBusinessDetails() });
  const settlement = buildSettlement({
    amountCents: 7_200,
    items: [{ reason: 'cancellation_fee', amountCents: 7_200 }],
  });
  await backend.saveDocument(
    'bookings',
    buildRentalBooking({ status: 'cancelled', settlements: [settlement] }),
  );

  await deleteAccount();
  await backend.runJob('issueQueuedInvoices');

  expect(await backend.listAll('invoices')).toMatchObject([
    {
      status: 'issued',
      totalCents: 7_200,
      buyer: { companyName: 'Rossi & Figli S.r.l.' },
    },
  ]);
});

test('keeps the PDF of an invoice that is still being issued', async () => {
  await backend.saveDocument('invoices', {
    id: 'invoice-1',
    userId: USER_ID,
    pdfFileId: null,
  });
  await saveFile('invoice-pdf', 'invoice');

  await deleteAccount();

  expect(await listCustomerDocuments()).toContain('files/invoice-pdf');
});

test('leaves the documents of other customers', async () => {
  await saveDocumentInEveryDeletedCollection('customer-2');
  const otherDocuments = await listDocumentsMentioning(/customer-2/);

  await deleteAccount();

  expect(await listDocumentsMentioning(/customer-2/)).toEqual(otherDocuments);
});

test('removes the login', async () => {
  await deleteAccount();

  expect(await listLoginIds(backend)).toEqual([]);
});

test('removes the customer and their cards at the payment provider', async () => {
  await saveTestCard(backend.context, USER_ID);
  const { providerCustomerId } = await backend.readDocument('users', USER_ID);
  const deleteCustomer = jest.spyOn(
    backend.context.paymentProvider,
    'deleteCustomer',
  );

  await deleteAccount();

  expect(deleteCustomer).toHaveBeenCalledWith(providerCustomerId);
});

test('refuses the old token', async () => {
  await deleteAccount();

  await expect(
    backend.callAsCustomer(USER_ID, 'checkAccountDeletion', {}),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});

describe.each([
  ['an active booking', { status: 'confirmed' }, 'deletion_active_booking'],
  [
    'an unpaid fee',
    { status: 'no_show', hasUnpaidFee: true },
    'deletion_unpaid_fee',
  ],
  [
    'a refund in progress',
    { status: 'cancelled', hasPendingRefund: true },
    'deletion_refund_pending',
  ],
])('with %s', (_description, bookingFields, code) => {
  beforeEach(() =>
    backend.saveDocument('bookings', buildRentalBooking(bookingFields)),
  );

  test('the check names the booking', async () => {
    expect(
      await backend.callAsCustomer(USER_ID, 'checkAccountDeletion', {}),
    ).toEqual({
      blocker: { code, bookingId: 'booking-1', reference: 'K7M2QX' },
    });
  });

  test('the deletion is refused', async () => {
    await expect(deleteAccount()).rejects.toMatchObject({
      code,
      details: { reference: 'K7M2QX' },
    });

    expect(await listCustomerDocuments()).toEqual([
      'bookings/booking-1',
      'users/customer-1',
    ]);
  });
});

describe('an interrupted deletion', () => {
  beforeEach(async () => {
    await saveFile('identity-photo', 'identity_photo');
    jest.spyOn(logger, 'error').mockReturnValue();
    jest
      .spyOn(backend.context.auth, 'deleteUsers')
      .mockRejectedValueOnce(new Error('unavailable'));
    await deleteAccount();
  });

  test('is finished by the scheduled job', async () => {
    await backend.runJob('eraseAccountData');

    expect([
      await listCustomerDocuments(),
      await listLoginIds(backend),
    ]).toEqual([[], []]);
  });

  test('is not revived by a new sign-in', async () => {
    const input = { email: 'giulia@example.com', language: 'en' };
    await backend.callAsGuest('requestSignInCode', input);

    const result = await backend.callAsGuest('verifySignInCode', {
      ...input,
      code: readLatestCode(backend),
    });

    expect(readTokenUserId(result)).not.toBe(USER_ID);
  });
});

describe('the retained records', () => {
  async function runJobAt(wallClock) {
    await saveInvoice('completed');
    await deleteAccount();
    backend.context.clock.setNowMs(parseRomeTime(wallClock));
    await backend.runJob('eraseAccountData');
  }

  test('remain until 10 years have passed', async () => {
    await runJobAt('2037-01-10 09:00');

    expect(await listCustomerDocuments()).toContain('invoices/invoice-1');
  });

  test('are erased after 10 years', async () => {
    await runJobAt('2037-01-11 09:00');

    expect(await listCustomerDocuments()).toEqual([]);
  });
});
