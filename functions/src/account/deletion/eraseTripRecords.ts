import { type Database, listDocuments } from '../../core/database';
import { eraseDocument } from './eraseDocuments';

/**
 * Keeps every invoice, and the booking and contract of each trip that took place, with their files.
 * Returns whether anything is kept.
 */
export async function eraseTripRecords(
  database: Database,
  userId: string,
): Promise<boolean> {
  const bookings = await listDocuments(
    database.getCollection('bookings').where('userId', '==', userId),
  );
  const contracts = await listDocuments(
    database.getCollection('contracts').where('userId', '==', userId),
  );
  const invoices = await listDocuments(
    database.getCollection('invoices').where('userId', '==', userId).limit(1),
  );
  const files = await database
    .getCollection('files')
    .where('userId', '==', userId)
    .select('purpose')
    .get();

  const keptBookingIds = new Set(
    bookings
      .filter(booking => booking.status === 'completed')
      .map(booking => booking.id),
  );
  const keptContractFileIds = new Set(
    contracts
      .filter(contract => keptBookingIds.has(contract.bookingId))
      .map(contract => contract.fileId),
  );

  await Promise.all([
    // An invoice's files are kept by purpose, because one that is being issued does not name them yet.
    ...files.docs
      .filter(file => file.get('purpose') !== 'invoice')
      .filter(file => !keptContractFileIds.has(file.id))
      .map(file => eraseDocument(database, 'files', file.id)),
    ...contracts
      .filter(contract => !keptBookingIds.has(contract.bookingId))
      .map(contract => eraseDocument(database, 'contracts', contract.id)),
    ...bookings
      .filter(booking => !keptBookingIds.has(booking.id))
      .map(booking => eraseDocument(database, 'bookings', booking.id)),
  ]);

  return keptBookingIds.size > 0 || invoices.length > 0;
}
