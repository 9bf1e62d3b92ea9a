import { parseRomeTime } from '@corsia/domain';

import { listDeletionPolicies } from '../../../functions/src/account/deletion/deletionPolicies';
import { buildRentalBooking, buildSettlement } from '../../factories/booking';
import { buildBusinessDetails } from '../../factories/documents';
import { setUpTestBackend } from '../support/testBackend';
import { saveCustomerWithLogin } from './accountSteps';
import {
  deleteAccount,
  listCustomerDocuments,
  listDocumentsMentioning,
  saveFile,
  USER_ID,
} from './deletionSteps';

const backend = setUpTestBackend();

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
  await saveFile(backend, `${status}-contract`, 'contract');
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
    saveFile(backend, 'invoice-pdf', 'invoice'),
    saveFile(backend, 'invoice-xml', 'invoice'),
  ]);
}

beforeEach(() => saveCustomerWithLogin(backend));

test('leaves nothing of a customer without trips', async () => {
  await saveDocumentInEveryDeletedCollection(USER_ID);
  await backend.saveDocument('referrals', {
    id: 'friend',
    inviterId: USER_ID,
    inviteeId: 'friend',
  });
  await saveFile(backend, 'identity-photo', 'identity_photo');

  await deleteAccount(backend);

  expect(await listCustomerDocuments(backend)).toEqual([]);
});

test('keeps only the invoices, and the booking and contract of a trip that took place', async () => {
  await Promise.all([
    saveTrip('completed'),
    saveTrip('cancelled'),
    saveTrip('no_show'),
    saveInvoice('cancelled'),
    saveFile(backend, 'chat-photo'),
  ]);

  await deleteAccount(backend);

  expect(await listCustomerDocuments(backend)).toEqual([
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

    await deleteAccount(backend);

    expect(await backend.listAll('agentActions')).toEqual([]);
  },
);

test("keeps the agents' actions on a trip that took place", async () => {
  await saveTrip('completed');
  await backend.saveDocument('agentActions', {
    id: 'action-1',
    targetIds: { bookingId: 'completed' },
  });

  await deleteAccount(backend);

  expect(await backend.listAll('agentActions')).toHaveLength(1);
});

test("removes the customer's id from an invitee's profile and booking", async () => {
  await backend.saveDocument('users', { id: 'friend', referredBy: USER_ID });
  await backend.saveDocument('bookings', {
    id: 'booking-2',
    userId: 'friend',
    discountCode: { kind: 'referral', inviterId: USER_ID },
  });

  await deleteAccount(backend);

  expect(await listCustomerDocuments(backend)).toEqual([]);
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

  await deleteAccount(backend);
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
  await saveFile(backend, 'invoice-pdf', 'invoice');

  await deleteAccount(backend);

  expect(await listCustomerDocuments(backend)).toContain('files/invoice-pdf');
});

test('leaves the documents of other customers', async () => {
  await saveDocumentInEveryDeletedCollection('customer-2');
  const otherDocuments = await listDocumentsMentioning(backend, /customer-2/);

  await deleteAccount(backend);

  expect(await listDocumentsMentioning(backend, /customer-2/)).toEqual(
    otherDocuments,
  );
});

describe('the retained records', () => {
  async function runJobAt(wallClock) {
    await saveInvoice('completed');
    await deleteAccount(backend);
    backend.context.clock.setNowMs(parseRomeTime(wallClock));
    await backend.runJob('eraseAccountData');
  }

  test('remain until 10 years have passed', async () => {
    await runJobAt('2037-01-10 09:00');

    expect(await listCustomerDocuments(backend)).toContain(
      'invoices/invoice-1',
    );
  });

  test('are erased after 10 years', async () => {
    await runJobAt('2037-01-11 09:00');

    expect(await listCustomerDocuments(backend)).toEqual([]);
  });
});
