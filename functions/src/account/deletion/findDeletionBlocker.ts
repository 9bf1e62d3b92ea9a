import type { Booking, DeletionBlocker } from '@corsia/domain';

import { type Database, listDocuments } from '../../core/database';

const BLOCKING_FLAGS: { flag: keyof Booking; code: DeletionBlocker['code'] }[] =
  [
    { flag: 'isActive', code: 'deletion_active_booking' },
    { flag: 'hasUnpaidFee', code: 'deletion_unpaid_fee' },
    { flag: 'hasPendingRefund', code: 'deletion_refund_pending' },
  ];

export async function findDeletionBlocker(
  database: Database,
  userId: string,
): Promise<DeletionBlocker | null> {
  const bookings = database
    .getCollection('bookings')
    .where('userId', '==', userId);
  for (const { flag, code } of BLOCKING_FLAGS) {
    const [booking] = await listDocuments(
      bookings.where(flag, '==', true).limit(1),
    );
    if (booking) {
      return { code, bookingId: booking.id, reference: booking.reference };
    }
  }
  return null;
}
