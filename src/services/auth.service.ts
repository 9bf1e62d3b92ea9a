import { onAuthStateChanged, signOut } from 'firebase/auth';

import type { FirebaseConnection } from './firebaseConnection';

export interface AuthService {
  /** Reports `null` for a guest. Returns the function that stops the listener. */
  subscribeToUserId: (listener: (userId: string | null) => void) => () => void;
  signOut: () => Promise<void>;
}

export function createAuthService({ auth }: FirebaseConnection): AuthService {
  return {
    subscribeToUserId: listener =>
      onAuthStateChanged(auth, user =>
        listener(user?.emailVerified ? user.uid : null),
      ),
    signOut: () => signOut(auth),
  };
}
