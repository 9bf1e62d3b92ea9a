import type { Contract } from '@corsia/domain';

import type { FirebaseConnection } from './firebaseConnection';
import { subscribeToDocument, type Subscription } from './subscriptions';

export interface DocumentsService {
  subscribeToContract: (bookingId: string) => Subscription<Contract | null>;
}

export function createDocumentsService({
  firestore,
}: FirebaseConnection): DocumentsService {
  return {
    subscribeToContract: bookingId =>
      subscribeToDocument(firestore, 'contracts', bookingId),
  };
}
