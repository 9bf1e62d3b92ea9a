import {
  type AccountDeletion,
  addRomeCalendarUnits,
  RECORD_RETENTION_YEARS,
} from '@corsia/domain';

import type { ServerContext } from '../../core/context';
import type { Database } from '../../core/database';
import { processEachDocument } from '../../core/processEach';
import { queueCustomerInvoices } from '../../documents/invoices/invoiceSettlements';
import { deleteLogin } from '../logins';
import { anonymizeInviter } from './anonymizeInviter';
import { listDeletionPolicies } from './deletionPolicies';
import { eraseDocument, eraseOwnedDocuments } from './eraseDocuments';
import { eraseTripRecords } from './eraseTripRecords';

const MONTHS_PER_YEAR = 12;

async function eraseCustomerDocuments(
  database: Database,
  userId: string,
): Promise<void> {
  for (const [collectionName, policy] of listDeletionPolicies()) {
    if (policy.action === 'delete_by_id') {
      await eraseDocument(database, collectionName, userId);
    } else if (policy.action === 'delete') {
      for (const ownerField of policy.ownerFields) {
        await eraseOwnedDocuments(database, collectionName, ownerField, userId);
      }
    }
  }
}

async function eraseRetainedRecords(
  database: Database,
  userId: string,
): Promise<void> {
  for (const [collectionName, policy] of listDeletionPolicies()) {
    if (policy.action === 'retain_records') {
      await eraseOwnedDocuments(database, collectionName, 'userId', userId);
    }
  }
}

/** Every step can be repeated, and the deletion's document changes last, so an interruption loses nothing. */
export async function advanceDeletion(
  context: ServerContext,
  deletion: AccountDeletion,
): Promise<void> {
  const { auth, clock, database, paymentProvider } = context;
  const userId = deletion.id;
  const reference = database.getReference('accountDeletions', userId);

  if (deletion.stage === 'retaining') {
    await eraseRetainedRecords(database, userId);
    await reference.delete();
    return;
  }

  await deleteLogin(auth, userId);
  await eraseCustomerDocuments(database, userId);
  await anonymizeInviter(database, userId);
  // A fee that has just settled may have no invoice yet, and its booking is about to be erased.
  await queueCustomerInvoices(context, userId);
  const hasRetainedRecords = await eraseTripRecords(database, userId);
  if (deletion.providerCustomerId) {
    await paymentProvider.deleteCustomer(deletion.providerCustomerId);
  }

  if (hasRetainedRecords) {
    const dueAt = addRomeCalendarUnits(
      clock.getNowMs(),
      RECORD_RETENTION_YEARS * MONTHS_PER_YEAR,
      'month',
    );
    await reference.set({
      id: userId,
      stage: 'retaining',
      providerCustomerId: null,
      invoiceDetails: null,
      dueAt,
    });
  } else {
    await reference.delete();
  }
}

/** Finishes interrupted deletions, and erases the records whose retention has ended. */
export async function advanceDueDeletions(
  context: ServerContext,
): Promise<void> {
  const dueDeletions = context.database
    .getCollection('accountDeletions')
    .where('dueAt', '<=', new Date(context.clock.getNowMs()));
  await processEachDocument('advanceDueDeletions', dueDeletions, deletion =>
    advanceDeletion(context, deletion),
  );
}
