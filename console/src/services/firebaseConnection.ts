import { type FirebaseOptions, initializeApp } from 'firebase/app';
import {
  type Auth,
  browserLocalPersistence,
  initializeAuth,
} from 'firebase/auth';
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

export function connectFirebase(config: FirebaseConfig): FirebaseConnection {
  const app = initializeApp(config.firebaseOptions);
  return {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, config.functionsOrigin),
    functionsOrigin: config.functionsOrigin,
  };
}
