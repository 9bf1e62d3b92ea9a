import type { Booking } from '@corsia/domain';
import type {
  DocumentSnapshot,
  Timestamp,
  WriteBatch,
} from 'firebase-admin/firestore';

import { requireData } from '../core/database';

/** A booking as it was read or written. `updateTime` is the precondition of the next write. */
export interface VersionedBooking {
  booking: Booking;
  updateTime: Timestamp;
}

export function requireVersionedBooking(
  snapshot: DocumentSnapshot<Booking>,
): VersionedBooking {
  const booking = requireData(snapshot);
  const { updateTime } = snapshot;
  if (!updateTime) {
    throw new Error(`booking ${booking.id} has no updateTime`);
  }
  return { booking, updateTime };
}

/** The write of `booking` must be the last of `batch`. */
export async function commitBooking(
  batch: WriteBatch,
  booking: Booking,
): Promise<VersionedBooking> {
  const bookingResult = (await batch.commit()).at(-1);
  if (!bookingResult) {
    throw new Error(`batch has no write of booking ${booking.id}`);
  }
  return { booking, updateTime: bookingResult.writeTime };
}
