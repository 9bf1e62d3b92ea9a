import {
  ApiError,
  type Language,
  type PersonalDetails,
  type User,
} from '@corsia/domain';
import { doc, FirestoreError, runTransaction } from 'firebase/firestore';

import type { FirebaseConnection } from './firebaseConnection';
import { subscribeToDocument, type Subscription } from './subscriptions';

export type ProfileChanges = Partial<PersonalDetails & { language: Language }>;

export interface AccountService {
  subscribeToUser: (userId: string) => Subscription<User | null>;
  /** Rejects with an `ApiError`. */
  updateProfile: (userId: string, changes: ProfileChanges) => Promise<void>;
}

export function createAccountService({
  firestore,
}: FirebaseConnection): AccountService {
  return {
    subscribeToUser: userId => subscribeToDocument(firestore, 'users', userId),

    // Without a connection `updateDoc` stays pending, whereas a transaction fails, which a form can show.
    async updateProfile(userId, changes) {
      try {
        await runTransaction(
          firestore,
          transaction =>
            Promise.resolve(
              transaction.update(doc(firestore, 'users', userId), changes),
            ),
          { maxAttempts: 1 },
        );
      } catch (error) {
        const isDenied =
          error instanceof FirestoreError && error.code === 'permission-denied';
        throw new ApiError(
          isDenied ? 'forbidden' : 'server_unreachable',
          `profile update failed: ${String(error)}`,
        );
      }
    },
  };
}
