import type { Flight, Ride } from '@corsia/domain';

import type { FirebaseConnection } from './firebaseConnection';
import { subscribeToDocument, type Subscription } from './subscriptions';

export interface TransferService {
  subscribeToFlight: (flightId: string) => Subscription<Flight | null>;
  subscribeToRide: (bookingId: string) => Subscription<Ride | null>;
}

export function createTransferService({
  firestore,
}: FirebaseConnection): TransferService {
  return {
    subscribeToFlight: flightId =>
      subscribeToDocument(firestore, 'flights', flightId),
    subscribeToRide: bookingId =>
      subscribeToDocument(firestore, 'rides', bookingId),
  };
}
