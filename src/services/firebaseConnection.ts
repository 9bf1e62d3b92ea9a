import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

export interface FirebaseConfig {
  firebaseOptions: FirebaseOptions;
  /** The base URL of the Functions, without a trailing slash. */
  functionsOrigin: string;
}

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  functionsOrigin: string;
}

export function connectFirebase(
  { firebaseOptions, functionsOrigin }: FirebaseConfig,
  persistence: Persistence,
): FirebaseConnection {
  const app = initializeApp(firebaseOptions);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    functionsOrigin,
  };
}
