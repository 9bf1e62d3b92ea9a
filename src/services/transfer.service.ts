import type { Quote } from '@corsia/domain';

import type { FirebaseConnection } from './firebaseConnection';
import { subscribeToDocument, type Subscription } from './subscriptions';

export interface TransferService {
  subscribeToQuote: (quoteId: string) => Subscription<Quote | null>;
}

export function createTransferService({
  firestore,
}: FirebaseConnection): TransferService {
  return {
    subscribeToQuote: quoteId =>
      subscribeToDocument(firestore, 'quotes', quoteId),
  };
}
