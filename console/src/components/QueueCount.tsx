import './feedback.css';

import type { ReactNode } from 'react';

import type { LiveList } from '../hooks/useLiveList';

/** Counts the loaded items, and adds `+` when there are further pages. */
export function QueueCount({
  queues,
}: {
  queues: LiveList<unknown>[];
}): ReactNode {
  const itemCount = queues.flatMap(queue => queue.data ?? []).length;
  return (
    itemCount > 0 && (
      <span className="queue-count">
        {itemCount}
        {queues.some(queue => queue.hasMore) && '+'}
      </span>
    )
  );
}
