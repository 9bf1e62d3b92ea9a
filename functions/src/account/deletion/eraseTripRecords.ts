import { type Database, listDocuments } from '../../core/database';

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
    database.getCollection('invoices').where('userId', '==', userId),
  );
  const files = database.getCollection('files').where('userId', '==', userId);

  const keptBookingIds = new Set(
    bookings
      .filter(booking => booking.status === 'completed')
      .map(booking => booking.id),
  );
  const keptContracts = contracts.filter(contract =>
    keptBookingIds.has(contract.bookingId),
  );
  const keptFileIds = new Set([
    ...keptContracts.map(contract => contract.fileId),
    ...invoices.flatMap(invoice => [invoice.pdfFileId, invoice.xmlFileId]),
  ]);

  const references = [
    ...(await files.select().get()).docs
      .filter(file => !keptFileIds.has(file.id))
      .map(file => file.ref),
    ...contracts
      .filter(contract => !keptBookingIds.has(contract.bookingId))
      .map(contract => database.getReference('contracts', contract.id)),
    ...bookings
      .filter(booking => !keptBookingIds.has(booking.id))
      .map(booking => database.getReference('bookings', booking.id)),
  ];
  await Promise.all(references.map(reference => reference.delete()));

  return keptBookingIds.size > 0 || invoices.length > 0;
}
