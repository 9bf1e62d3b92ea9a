import { ApiError, type ErrorCode } from '@corsia/domain';
import { FirebaseError } from 'firebase/app';
import {
  onAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';

import type { FirebaseConnection } from './firebaseConnection';

export interface Session {
  email: string;
  /** Only selects what to show. The rules and `agentApi` check the role themselves. */
  isAgent: boolean;
}

const ERROR_CODES: Partial<Record<string, ErrorCode>> = {
  'auth/invalid-credential': 'credentials_incorrect',
  'auth/user-not-found': 'credentials_incorrect',
  'auth/wrong-password': 'credentials_incorrect',
  'auth/too-many-requests': 'sign_in_attempts_exhausted',
  'auth/user-disabled': 'forbidden',
};

async function readSession(user: User | null): Promise<Session | null> {
  if (!user) {
    return null;
  }
  const { claims } = await user.getIdTokenResult();
  return { email: user.email ?? '', isAgent: claims.role === 'agent' };
}

/** Reports `null` when nobody is signed in, or when the stored login cannot renew its token. */
export function subscribeToSession(
  { auth }: FirebaseConnection,
  onSession: (session: Session | null) => void,
): () => void {
  return onAuthStateChanged(auth, user => {
    readSession(user).then(onSession, () => onSession(null));
  });
}

export async function signInWithPassword(
  { auth }: FirebaseConnection,
  email: string,
  password: string,
): Promise<void> {
  try {
    await signInWithEmailAndPassword(auth, email, password);
  } catch (error) {
    const authCode =
      error instanceof FirebaseError ? error.code : String(error);
    throw new ApiError(
      ERROR_CODES[authCode] ?? 'server_unreachable',
      `sign-in failed with ${authCode}`,
    );
  }
}

export function endSession({ auth }: FirebaseConnection): Promise<void> {
  return signOut(auth);
}
