import { useCallback, useSyncExternalStore } from 'react';

import { useUserSession } from '@/hooks/useUserSession';

/** The number of chat messages that signing out would discard. */
export function useQueuedMessageCount(): number {
  const messageQueue = useUserSession()?.messageQueue;
  const subscribe = useCallback(
    (listener: () => void) =>
      messageQueue?.subscribe(listener) ?? (() => undefined),
    [messageQueue],
  );
  return useSyncExternalStore(
    subscribe,
    () => messageQueue?.getMessages().length ?? 0,
  );
}
