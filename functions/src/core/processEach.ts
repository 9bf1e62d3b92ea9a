import type { Query } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { readPages } from './database';
import { redactError } from './redactError';

const CONCURRENCY = 5;

/** Runs `processItem` on each item of a job. A failure is logged and stops no other item. */
export async function processEach<Item extends { id: string }>(
  jobName: string,
  items: readonly Item[],
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const queue = items.values();

  async function drainQueue(): Promise<void> {
    for (const item of queue) {
      try {
        await processItem(item);
      } catch (error) {
        logger.error('job item failed', {
          jobName,
          itemId: item.id,
          ...redactError(error),
        });
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, drainQueue));
}

/** `processEach` on every match of `query`, one page at a time. */
export async function processEachDocument<Item extends { id: string }>(
  jobName: string,
  query: Query<Item>,
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  for await (const items of readPages(query)) {
    await processEach(jobName, items, processItem);
  }
}
