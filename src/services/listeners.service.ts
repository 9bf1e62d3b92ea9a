import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { FirebaseConnection } from './firebaseConnection';

/**
 * On a phone, Firestore is not told about the network. Left alone it takes up to a minute to notice
 * a lost connection, and as long to retry after one.
 */
export interface ListenersService {
  pauseAll: () => Promise<void>;
  resumeAll: () => Promise<void>;
}

export function createListenersService({
  firestore,
}: FirebaseConnection): ListenersService {
  return {
    pauseAll: () => disableNetwork(firestore),
    resumeAll: () => enableNetwork(firestore),
  };
}
