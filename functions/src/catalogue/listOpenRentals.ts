import type { RentalBooking } from '@corsia/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { type Database, listDocuments } from '../core/database';

/** The active rentals whose `field` is `id`. */
export async function listOpenRentals(
  database: Database,
  transaction: Transaction,
  field: 'pickupBranch.id' | 'returnBranch.id' | 'vehicle.id',
  id: string,
): Promise<RentalBooking[]> {
  const bookings = await listDocuments(
    database
      .getCollection('bookings')
      .where(field, '==', id)
      .where('isActive', '==', true),
    transaction,
  );
  return bookings.filter(booking => booking.type === 'rental');
}
