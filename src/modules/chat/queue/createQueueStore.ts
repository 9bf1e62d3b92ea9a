import type { FileStorage } from '@/device';
import { readVersionedJson, writeVersionedJson } from '@/storage/versionedJson';

import type { QueuedMessage } from './queuedMessage';

const QUEUE_FILE = { path: 'queue/messages.json', formatVersion: 1 };

export interface QueueStore {
  restoration: Promise<void>;
  /** Oldest first. */
  getMessages: () => QueuedMessage[];
  subscribe: (listener: () => void) => () => void;
  /** Changes run one at a time, and each is written to storage before a listener sees it. */
  updateMessages: (
    update: (messages: QueuedMessage[]) => QueuedMessage[],
  ) => Promise<void>;
}

export function createQueueStore(storage: FileStorage): QueueStore {
  const listeners = new Set<() => void>();
  let messages: QueuedMessage[] = [];

  function publishMessages(nextMessages: QueuedMessage[]): void {
    messages = nextMessages;
    listeners.forEach(listener => listener());
  }

  const restoration = readVersionedJson<QueuedMessage[]>(
    storage,
    QUEUE_FILE,
  ).then(storedMessages => {
    if (storedMessages) {
      publishMessages(storedMessages);
    }
  });
  let lastUpdate = restoration;

  return {
    restoration,
    getMessages: () => messages,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    updateMessages: update => {
      async function applyUpdate(): Promise<void> {
        const nextMessages = update(messages);
        await writeVersionedJson(storage, QUEUE_FILE, nextMessages);
        publishMessages(nextMessages);
      }
      lastUpdate = lastUpdate.then(applyUpdate, applyUpdate);
      return lastUpdate;
    },
  };
}
