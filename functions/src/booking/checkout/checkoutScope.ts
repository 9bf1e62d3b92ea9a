import type {
  BookingBase,
  RentalBooking,
  TransferBooking,
  User,
} from '@corsia/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import type { Database } from '../../core/database';

export interface CheckoutScope {
  database: Database;
  batch: WriteBatch;
  /** The version that `batch` requires. */
  user: User;
  bookingId: string;
  nowMs: number;
}

export type TripFields = Pick<
  BookingBase,
  'pickupAt' | 'priceLines' | 'totalCents'
> &
  (
    | Omit<RentalBooking, keyof BookingBase>
    | Omit<TransferBooking, keyof BookingBase>
  );
