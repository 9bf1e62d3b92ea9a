import type { Booking } from '@corsia/domain';
import { limit, orderBy, where } from 'firebase/firestore';

import type { FirebaseConnection } from './firebaseConnection';
import {
  subscribeToDocument,
  subscribeToQuery,
  type Subscription,
} from './subscriptions';

export interface BookingsService {
  /** Earliest pickup first. */
  subscribeToUpcomingBookings: (
    userId: string,
    maxCount: number,
  ) => Subscription<Booking[]>;
  /** Latest pickup first. */
  subscribeToPastBookings: (
    userId: string,
    maxCount: number,
  ) => Subscription<Booking[]>;
  subscribeToBooking: (bookingId: string) => Subscription<Booking | null>;
}

export function createBookingsService({
  firestore,
}: FirebaseConnection): BookingsService {
  return {
    subscribeToUpcomingBookings: (userId, maxCount) =>
      subscribeToQuery(
        firestore,
        'bookings',
        where('userId', '==', userId),
        where('isActive', '==', true),
        orderBy('pickupAt'),
        limit(maxCount),
      ),
    subscribeToPastBookings: (userId, maxCount) =>
      subscribeToQuery(
        firestore,
        'bookings',
        where('userId', '==', userId),
        where('isActive', '==', false),
        orderBy('pickupAt', 'desc'),
        limit(maxCount),
      ),
    subscribeToBooking: bookingId =>
      subscribeToDocument(firestore, 'bookings', bookingId),
  };
}
