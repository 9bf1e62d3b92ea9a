import type {
  BookingBase,
  RentalBooking,
  TransferBooking,
  User,
} from '@corsia/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../../core/database';
import type { PendingWrite } from '../pendingWrite';

export interface CheckoutScope {
  database: Database;
  transaction: Transaction;
  /** As read in `transaction`. */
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

/** A trip that is available, at its current price. */
export interface PreparedTrip {
  fields: TripFields;
  /** Reserves the unit, or claims the quote. */
  reserve: PendingWrite;
}
