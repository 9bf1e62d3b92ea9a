import { ApiError, SECOND_MS } from '@corsia/domain';
import {
  hashKey,
  type QueryKey,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { Subscription } from '@/services/subscriptions';

import { useIsOnline } from './useIsOnline';
import { useServerClock } from './useServerClock';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

export interface LiveQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  /** True when `data` may be outdated, because the phone is offline or the listener has failed. */
  isStale: boolean;
  /** When the server last confirmed `data`. */
  updatedAt: number;
  refetch: () => void;
}

export interface LiveQueryOptions<Data> {
  queryKey: QueryKey;
  /** `null` listens to nothing. */
  subscription: Subscription<Data> | null;
  /** Keeps the data across restarts, for reading offline. */
  isPersisted?: boolean;
  /** The listener restarts when this changes, and the data stays until the new listener reports. */
  subscriptionKey?: string | number;
}

/** Reads `queryKey` from the query cache, and keeps it current with a listener. */
export function useLiveQuery<Data>({
  queryKey,
  subscription,
  isPersisted = false,
  subscriptionKey,
}: LiveQueryOptions<Data>): LiveQuery<Data> {
  const queryClient = useQueryClient();
  const clock = useServerClock();
  const isOnline = useIsOnline();
  const [error, setError] = useState<Error | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const { data, dataUpdatedAt } = useQuery<Data>({
    queryKey,
    queryFn: skipToken,
    meta: { isPersisted },
    gcTime: Infinity,
  });

  const startListener = useEffectEvent((): (() => void) | undefined => {
    if (!subscription) {
      return undefined;
    }
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const startTimeout = (): void => {
      timeoutId ??= setTimeout(
        () =>
          setError(
            new ApiError(
              'server_unreachable',
              `no snapshot within ${CONNECTION_TIMEOUT_MS} ms`,
            ),
          ),
        CONNECTION_TIMEOUT_MS,
      );
    };
    const cancelTimeout = (): void => {
      clearTimeout(timeoutId);
      timeoutId = undefined;
    };

    startTimeout();
    const unsubscribe = subscription({
      onData: confirmedData => {
        cancelTimeout();
        setError(null);
        queryClient.setQueryData<Data>(queryKey, confirmedData, {
          updatedAt: clock.getNowMs(),
        });
      },
      onDisconnect: startTimeout,
      onError: listenerError => {
        cancelTimeout();
        setError(listenerError);
      },
    });

    return () => {
      cancelTimeout();
      unsubscribe();
      setError(null);
    };
  });

  const queryHash = hashKey(queryKey);
  const isEnabled = subscription !== null;
  useEffect(
    () => startListener(),
    [queryHash, isEnabled, subscriptionKey, attemptCount],
  );

  const refetch = useCallback(() => setAttemptCount(count => count + 1), []);

  return {
    data,
    error,
    isStale: !isOnline || error !== null,
    updatedAt: dataUpdatedAt,
    refetch,
  };
}
