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

interface LoadedPages<Item> {
  items: Item[];
  hasMore: boolean;
}

function subscribeToPages<Item>(
  subscription: Subscription<Item[]>,
  maxCount: number,
): Subscription<LoadedPages<Item>> {
  return observer =>
    subscription({
      ...observer,
      onData: items =>
        observer.onData({ items, hasMore: items.length >= maxCount }),
    });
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
    queryKey: ['allPages', ...queryKey],
    createSubscription: userId =>
      isExtended
        ? subscribeToPages(createSubscription(userId, maxCount), maxCount)
        : null,
    subscriptionKey: maxCount,
  });

  const loadedPages = isExtended ? allPages.data : undefined;
  const items = loadedPages?.items ?? firstPage.data;
  const loadedCount = items?.length ?? 0;
  const hasMore = loadedPages?.hasMore ?? loadedCount >= pageSize;

  return {
    data: items,
    error: firstPage.error ?? allPages.error,
    isStale: firstPage.isStale || allPages.isStale,
    updatedAt: firstPage.updatedAt,
    refetch: () => {
      firstPage.refetch();
      allPages.refetch();
    },
    hasMore,
    // A listener with a new limit reads its items again. Doubling keeps the total of reads linear.
    loadMore: () => {
      if (hasMore) {
        setMaxCount(loadedCount * 2);
      }
    },
  };
}
