import { createContext, use } from 'react';

import type { FirebaseConnection } from '../services/firebaseConnection';

export const ConnectionContext = createContext<FirebaseConnection | null>(null);

export function useConnection(): FirebaseConnection {
  const connection = use(ConnectionContext);
  if (!connection) {
    throw new Error('useConnection requires a ConnectionContext provider');
  }
  return connection;
}
