import { ApiError, SECOND_MS } from '@corsia/domain';
import {
  hashKey,
  type QueryKey,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Observer } from '../services/firestore.service';

/** Firestore retries an unreachable server forever, without an error. */
const FIRST_RESULT_TIMEOUT_MS = 20 * SECOND_MS;

export interface LiveQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => void;
}

/** Keeps `queryKey` current in the query cache. Callers with the same key must subscribe to the same data. */
export function useLiveQuery<Data>(
  queryKey: QueryKey,
  subscribe: (observer: Observer<Data>) => () => void,
): LiveQuery<Data> {
  const queryClient = useQueryClient();
  const { data } = useQuery<Data>({ queryKey, queryFn: skipToken });
  const [error, setError] = useState<Error | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const queryHash = hashKey(queryKey);

  const startListener = useEffectEvent(() => {
    const timeoutId = setTimeout(
      () =>
        setError(
          new ApiError(
            'server_unreachable',
            `query ${queryHash} has no result after ${FIRST_RESULT_TIMEOUT_MS} ms`,
          ),
        ),
      FIRST_RESULT_TIMEOUT_MS,
    );
    const unsubscribe = subscribe({
      onData: currentData => {
        clearTimeout(timeoutId);
        setError(null);
        queryClient.setQueryData<Data>(queryKey, currentData);
      },
      onError: listenerError => {
        clearTimeout(timeoutId);
        setError(listenerError);
      },
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
      setError(null);
    };
  });
  useEffect(() => startListener(), [queryHash, retryCount]);

  return { data, error, refetch: () => setRetryCount(count => count + 1) };
}
