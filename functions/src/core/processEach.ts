import { logger } from 'firebase-functions';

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
          reason: String(error),
        });
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, drainQueue));
}
