import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import type { FileStorage } from '@/device';

const QUERIES_PATH = 'queries.json';
const FORMAT_VERSION = '1';
const WRITE_INTERVAL_MS = 250;
const MAX_STORED_QUERY_COUNT = 150;

export interface QueryPersistence {
  restoration: Promise<void>;
  stop: () => void;
}

function serializeNewestQueries(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .slice(0, MAX_STORED_QUERY_COUNT);
  return JSON.stringify({
    ...client,
    clientState: { ...client.clientState, queries },
  });
}

/** Stores the persisted queries of one customer, or the public ones when `userId` is `null`. */
export function persistQueries(
  queryClient: QueryClient,
  storage: FileStorage,
  userId: string | null,
): QueryPersistence {
  const persister = createAsyncStoragePersister({
    key: QUERIES_PATH,
    storage: {
      getItem: storage.readText,
      setItem: storage.writeText,
      removeItem: storage.removePath,
    },
    serialize: serializeNewestQueries,
    throttleTime: WRITE_INTERVAL_MS,
  });

  function shouldDehydrateQuery({ meta, queryKey, state }: Query): boolean {
    const ownerId = queryKey[0] === 'user' ? queryKey[1] : null;
    return (
      meta?.isPersisted === true &&
      ownerId === userId &&
      state.data !== undefined
    );
  }

  const options = { queryClient, persister, buster: FORMAT_VERSION };

  return {
    // An unreadable file is removed by the library, and the listeners load its data again.
    restoration: persistQueryClientRestore({
      ...options,
      maxAge: Infinity,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    }).catch(() => undefined),
    stop: persistQueryClientSubscribe({
      ...options,
      dehydrateOptions: { shouldDehydrateQuery },
    }),
  };
}
