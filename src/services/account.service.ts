import type { User } from '@corsia/domain';

import type { FirebaseConnection } from './firebaseConnection';
import { subscribeToDocument, type Subscription } from './subscriptions';

export interface AccountService {
  subscribeToUser: (userId: string) => Subscription<User | null>;
}

export function createAccountService({
  firestore,
}: FirebaseConnection): AccountService {
  return {
    subscribeToUser: userId => subscribeToDocument(firestore, 'users', userId),
  };
}
