import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';

import {
  createMessageQueue,
  type MessageQueue,
} from '@/modules/chat/queue/createMessageQueue';
import { createFileCache, type FileCache } from '@/storage/fileCache';
import { persistQueries } from '@/storage/persistQueries';
import { createUserStorage, type UserStorage } from '@/storage/userStorage';

import { isConnectable, subscribeToConnectivity } from './connectivity';
import type { AppDependencies } from './dependencies';

/** What the phone stores for the signed-in customer. */
export interface UserSession {
  storage: UserStorage;
  fileCache: FileCache;
  messageQueue: MessageQueue;
  restoration: Promise<unknown>;
  stop: () => void;
}

/** `null` for a guest. */
export const UserSessionContext = createContext<UserSession | null>(null);

export function startUserSession(
  { device, services }: AppDependencies,
  queryClient: QueryClient,
  userId: string,
): UserSession {
  const storage = createUserStorage(device.fileStorage, userId);
  const queries = persistQueries(queryClient, storage, userId);
  const fileCache = createFileCache(storage, services);
  const messageQueue = createMessageQueue({
    userId,
    storage,
    fileCache,
    services,
  });

  messageQueue.setPaused(!isConnectable());
  const stopFollowingConnectivity = subscribeToConnectivity(canConnect =>
    messageQueue.setPaused(!canConnect),
  );

  return {
    storage,
    fileCache,
    messageQueue,
    restoration: Promise.all([queries.restoration, messageQueue.restoration]),
    stop: () => {
      stopFollowingConnectivity();
      messageQueue.setPaused(true);
      queries.stop();
      storage.close();
    },
  };
}
