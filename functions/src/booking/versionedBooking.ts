import type { Booking } from '@corsia/domain';
import type { DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { requireUpdateTime } from '../core/conditionalWrites';
import { requireData } from '../core/database';

/** A booking as it was read or written. `updateTime` is the precondition of the next write. */
export interface VersionedBooking {
  booking: Booking;
  updateTime: Timestamp;
}

export function requireVersionedBooking(
  snapshot: DocumentSnapshot<Booking>,
): VersionedBooking {
  return {
    booking: requireData(snapshot),
    updateTime: requireUpdateTime(snapshot),
  };
}
