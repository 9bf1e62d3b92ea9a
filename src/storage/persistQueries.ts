import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import type { FileStorage } from '@/device';

import { getUserDirectory } from './paths';

const FORMAT_VERSION = '1';

export interface QueryPersistence {
  restoration: Promise<void>;
  stop: () => void;
}

/** Stores the persisted queries of one customer, or the public ones when `userId` is `null`. */
export function persistQueries(
  queryClient: QueryClient,
  fileStorage: FileStorage,
  userId: string | null,
): QueryPersistence {
  let isStopped = false;

  const persister = createAsyncStoragePersister({
    key: userId ? `${getUserDirectory(userId)}/queries.json` : 'queries.json',
    storage: {
      getItem: fileStorage.readText,
      // A throttled write can arrive after sign-out has erased the directory.
      setItem: (path, text) =>
        isStopped ? undefined : fileStorage.writeText(path, text),
      removeItem: fileStorage.removePath,
    },
  });

  function shouldDehydrateQuery({ meta, queryKey, state }: Query): boolean {
    const ownerId = queryKey[0] === 'user' ? queryKey[1] : null;
    return (
      meta?.isPersisted === true &&
      ownerId === userId &&
      state.status === 'success'
    );
  }

  const options = { queryClient, persister, buster: FORMAT_VERSION };
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery },
  });

  return {
    // An unreadable file is removed by the library, and the listeners load its data again.
    restoration: persistQueryClientRestore({
      ...options,
      maxAge: Infinity,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    }).catch(() => undefined),
    stop: () => {
      isStopped = true;
      unsubscribe();
    },
  };
}
