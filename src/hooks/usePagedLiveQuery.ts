import type { QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { Subscription } from '@/services/subscriptions';

import type { LiveQuery } from './useLiveQuery';
import { useUserLiveQuery } from './useUserLiveQuery';

export interface PagedLiveQuery<Item> extends LiveQuery<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

interface PagedLiveQueryOptions<Item> {
  queryKey: QueryKey;
  pageSize: number;
  createSubscription: (
    userId: string,
    maxCount: number,
  ) => Subscription<Item[]>;
}

/** A customer's list, live for as many pages as were loaded. Its first page is readable offline. */
export function usePagedLiveQuery<Item>({
  queryKey,
  pageSize,
  createSubscription,
}: PagedLiveQueryOptions<Item>): PagedLiveQuery<Item> {
  const [maxCount, setMaxCount] = useState(pageSize);
  const isExtended = maxCount > pageSize;

  const firstPage = useUserLiveQuery({
    queryKey,
    createSubscription: userId => createSubscription(userId, pageSize),
    isPersisted: true,
  });
  const allPages = useUserLiveQuery({
    queryKey: [...queryKey, 'allPages'],
    createSubscription: userId =>
      isExtended ? createSubscription(userId, maxCount) : null,
    subscriptionKey: maxCount,
  });

  const query = isExtended && allPages.data ? allPages : firstPage;
  const loadedCount = query.data?.length ?? 0;

  return {
    ...query,
    hasMore:
      loadedCount >= Math.max(pageSize, maxCount - pageSize) &&
      loadedCount % pageSize === 0,
    loadMore: () => {
      if (loadedCount >= maxCount) {
        setMaxCount(loadedCount + pageSize);
      }
    },
  };
}
