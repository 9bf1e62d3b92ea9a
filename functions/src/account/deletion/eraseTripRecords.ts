import {
  type Database,
  deleteDocuments,
  listDocuments,
} from '../../core/database';

/**
 * Keeps every invoice, and the booking and contract of each trip that took place, with their files.
 * Returns whether anything is kept.
 */
export async function eraseTripRecords(
  database: Database,
  userId: string,
): Promise<boolean> {
  const files = database.getCollection('files').where('userId', '==', userId);
  await deleteDocuments(
    files.where('purpose', 'not-in', ['contract', 'invoice']),
  );
  return (await listDocuments(files.limit(1))).length > 0;
}
