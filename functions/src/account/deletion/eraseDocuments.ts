import type { CollectionName } from '@corsia/domain';
import type { Query } from 'firebase-admin/firestore';

import { type Database, deleteDocuments } from '../../core/database';

/** The key of `AgentAction.targetIds` that names a document of each collection. */
const ACTION_TARGET_FIELDS: Partial<Record<CollectionName, string>> = {
  bookings: 'bookingId',
  groupRequests: 'groupRequestId',
  identityChecks: 'checkId',
  invoices: 'invoiceId',
  subscriptionRequests: 'subscriptionRequestId',
};

/** Deletes a document and the agents' actions on it. The actions go first, since only its id finds them. */
export async function eraseDocument(
  database: Database,
  collectionName: CollectionName,
  id: string,
): Promise<void> {
  const targetField = ACTION_TARGET_FIELDS[collectionName];
  if (targetField) {
    await deleteDocuments(
      database
        .getCollection('agentActions')
        .where(`targetIds.${targetField}`, '==', id),
    );
  }
  await database.getReference(collectionName, id).delete();
}

/** Erases the documents whose `ownerField` equals `userId`. */
export async function eraseOwnedDocuments(
  database: Database,
  collectionName: CollectionName,
  ownerField: string,
  userId: string,
): Promise<void> {
  const query: Query = database
    .getCollection(collectionName)
    .where(ownerField, '==', userId);
  if (!ACTION_TARGET_FIELDS[collectionName]) {
    await deleteDocuments(query);
    return;
  }
  for (const { id } of (await query.select().get()).docs) {
    await eraseDocument(database, collectionName, id);
  }
}
