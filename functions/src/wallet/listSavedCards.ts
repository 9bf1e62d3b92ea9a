import type { SavedCard } from '@corsia/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { type Database, listDocuments } from '../core/database';

export function listSavedCards(
  database: Database,
  userId: string,
  transaction?: Transaction,
): Promise<SavedCard[]> {
  return listDocuments(
    database.getCollection('savedCards').where('userId', '==', userId),
    transaction,
  );
}
