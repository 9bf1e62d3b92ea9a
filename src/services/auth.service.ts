import { ApiError, type ErrorCode } from '@corsia/domain';
import { FirebaseError } from 'firebase/app';
import {
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User as Login,
} from 'firebase/auth';

import type { FirebaseConnection } from './firebaseConnection';

/** Every promise rejects with an `ApiError`. */
export interface AuthService {
  /** Reports `null` for a guest. Returns the function that stops the listener. */
  subscribeToUserId: (listener: (userId: string | null) => void) => () => void;
  signInWithToken: (customToken: string) => Promise<void>;
  signInWithPassword: (email: string, password: string) => Promise<void>;
  hasPassword: () => boolean;
  /** Firebase requires a sign-in within the last few minutes, which the emailed code provides. */
  setPassword: (newPassword: string) => Promise<void>;
  changePassword: (
    currentPassword: string,
    newPassword: string,
  ) => Promise<void>;
  signOut: () => Promise<void>;
}

const CREDENTIAL_ERRORS = [
  'auth/invalid-credential',
  'auth/user-not-found',
  'auth/wrong-password',
];

const ERROR_CODES: Partial<Record<string, ErrorCode>> = {
  'auth/network-request-failed': 'server_unreachable',
  'auth/requires-recent-login': 'unauthenticated',
  'auth/too-many-requests': 'sign_in_attempts_exhausted',
  'auth/user-disabled': 'forbidden',
  'auth/user-token-expired': 'unauthenticated',
};

async function convertAuthErrors<Result>(
  request: Promise<Result>,
  credentialErrorCode: ErrorCode = 'credentials_incorrect',
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    const authCode =
      error instanceof FirebaseError ? error.code : String(error);
    const code = CREDENTIAL_ERRORS.includes(authCode)
      ? credentialErrorCode
      : (ERROR_CODES[authCode] ?? 'unknown');
    throw new ApiError(code, `Firebase Auth failed with ${authCode}`);
  }
}

export function createAuthService({ auth }: FirebaseConnection): AuthService {
  function requireLogin(): Login {
    if (!auth.currentUser) {
      throw new ApiError('unauthenticated', 'auth.currentUser is null');
    }
    return auth.currentUser;
  }

  async function setPassword(newPassword: string): Promise<void> {
    await convertAuthErrors(updatePassword(requireLogin(), newPassword));
  }

  return {
    subscribeToUserId: listener =>
      onAuthStateChanged(auth, user =>
        listener(user?.emailVerified ? user.uid : null),
      ),

    async signInWithToken(customToken) {
      await convertAuthErrors(signInWithCustomToken(auth, customToken));
    },

    async signInWithPassword(email, password) {
      const { user } = await convertAuthErrors(
        signInWithEmailAndPassword(auth, email, password),
      );
      if (!user.emailVerified) {
        await signOut(auth);
        throw new ApiError(
          'credentials_incorrect',
          'the login was not created through an emailed code',
        );
      }
    },

    hasPassword: () =>
      auth.currentUser?.providerData.some(
        ({ providerId }) => providerId === EmailAuthProvider.PROVIDER_ID,
      ) ?? false,

    setPassword,

    async changePassword(currentPassword, newPassword) {
      const login = requireLogin();
      const credential = EmailAuthProvider.credential(
        login.email ?? '',
        currentPassword,
      );
      await convertAuthErrors(
        reauthenticateWithCredential(login, credential),
        'password_incorrect',
      );
      await setPassword(newPassword);
    },

    signOut: () => signOut(auth),
  };
}
