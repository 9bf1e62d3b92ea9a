import {
  hashKey,
  type QueryKey,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { Subscription } from '@/services/subscriptions';

import { superviseListener } from './superviseListener';
import { useIsOnline } from './useIsOnline';
import { useServerClock } from './useServerClock';

export interface LiveQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  /** True when `data` may be outdated, because the phone is offline or the listener has failed. */
  isStale: boolean;
  /** When `data` was last known to be current. */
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

  const startListener = useEffectEvent((): (() => void) | undefined =>
    subscription
      ? superviseListener(subscription, {
          onCurrentData: currentData =>
            queryClient.setQueryData<Data>(queryKey, currentData, {
              updatedAt: clock.getNowMs(),
            }),
          onErrorChange: setError,
        })
      : undefined,
  );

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
