import type { SavedCard } from '@corsia/domain';
import { where } from 'firebase/firestore';

import type { FirebaseConnection } from './firebaseConnection';
import { subscribeToQuery, type Subscription } from './subscriptions';

export interface WalletService {
  subscribeToSavedCards: (userId: string) => Subscription<SavedCard[]>;
}

export function createWalletService({
  firestore,
}: FirebaseConnection): WalletService {
  return {
    subscribeToSavedCards: userId =>
      subscribeToQuery(firestore, 'savedCards', where('userId', '==', userId)),
  };
}
