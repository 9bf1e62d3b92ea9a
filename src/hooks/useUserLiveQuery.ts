import type { QueryKey } from '@tanstack/react-query';

import type { Subscription } from '@/services/subscriptions';

import {
  type LiveQuery,
  type LiveQueryOptions,
  useLiveQuery,
} from './useLiveQuery';
import { useUserId } from './useUserId';

export interface UserLiveQueryOptions<Data> extends Omit<
  LiveQueryOptions<Data>,
  'subscription'
> {
  createSubscription: (userId: string) => Subscription<Data> | null;
}

/** Data under this key is stored with the customer's files, and erased on sign-out. */
export function getUserQueryKey(
  userId: string | null,
  queryKey: QueryKey,
): QueryKey {
  return ['user', userId, ...queryKey];
}

/** A live query of the signed-in customer's data. For a guest it listens to nothing. */
export function useUserLiveQuery<Data>({
  queryKey,
  createSubscription,
  ...options
}: UserLiveQueryOptions<Data>): LiveQuery<Data> {
  const userId = useUserId();
  return useLiveQuery({
    ...options,
    queryKey: getUserQueryKey(userId, queryKey),
    subscription: userId ? createSubscription(userId) : null,
  });
}
