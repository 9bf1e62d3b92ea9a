import type { CollectionName, Collections } from '@corsia/domain';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import { type ListQuery, subscribeToList } from '../services/firestore.service';
import { useConnection } from './useConnection';
import { type LiveQuery, useLiveQuery } from './useLiveQuery';

const DEFAULT_PAGE_SIZE = 50;

export interface LiveList<Item> extends LiveQuery<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

interface LoadedPages<Item> {
  items: Item[];
  hasMore: boolean;
}

interface Paging<Item> {
  listHash: string;
  maxCount: number;
  /** Shown until the listener with the new `maxCount` reports. */
  previousPages?: LoadedPages<Item>;
}

/** Every loaded page stays live. A different `listQuery` starts again from its first page. */
export function useLiveList<Name extends CollectionName>(
  listQuery: ListQuery<Name>,
  pageSize = DEFAULT_PAGE_SIZE,
): LiveList<Collections[Name]> {
  const connection = useConnection();
  const listHash = hashKey([listQuery]);
  const firstPage: Paging<Collections[Name]> = { listHash, maxCount: pageSize };
  const [paging, setPaging] = useState(firstPage);
  const { maxCount, previousPages } =
    paging.listHash === listHash ? paging : firstPage;

  const {
    data: pages = previousPages,
    error,
    refetch,
  } = useLiveQuery<LoadedPages<Collections[Name]>>(
    ['list', listQuery, maxCount],
    ({ onData, onError }) =>
      // The one additional document tells whether another page exists.
      subscribeToList(connection, listQuery, maxCount + 1, {
        onData: items =>
          onData({
            items: items.slice(0, maxCount),
            hasMore: items.length > maxCount,
          }),
        onError,
      }),
  );

  return {
    data: pages?.items,
    error,
    refetch,
    hasMore: pages?.hasMore ?? false,
    loadMore: () =>
      setPaging({
        listHash,
        maxCount: maxCount + pageSize,
        previousPages: pages,
      }),
  };
}

/** One list of the distinct documents of `lists`. It has data once all of them have. */
export function mergeLiveLists<Item extends { id: string }>(
  lists: LiveList<Item>[],
): LiveList<Item> {
  const itemsById = new Map(
    lists.flatMap(list => list.data ?? []).map(item => [item.id, item]),
  );
  return {
    data: lists.every(list => list.data) ? [...itemsById.values()] : undefined,
    error: lists.find(list => list.error)?.error ?? null,
    refetch: () => lists.forEach(list => list.refetch()),
    hasMore: lists.some(list => list.hasMore),
    loadMore: () =>
      lists.filter(list => list.hasMore).forEach(list => list.loadMore()),
  };
}
