import { useSyncExternalStore } from 'react';

import { useUserSession } from '@/hooks/useUserSession';

import type { QueuedMessage } from '../queue/queuedMessage';

const NO_MESSAGES: QueuedMessage[] = [];
const GUEST_QUEUE = {
  subscribe: () => () => undefined,
  getMessages: () => NO_MESSAGES,
};

/** The messages that the server does not have yet, oldest first. */
export function useQueuedMessages(): QueuedMessage[] {
  const { subscribe, getMessages } =
    useUserSession()?.messageQueue ?? GUEST_QUEUE;
  return useSyncExternalStore(subscribe, getMessages);
}
