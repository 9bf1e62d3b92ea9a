import { useQueuedMessages } from './useQueuedMessages';

/** The number of chat messages that signing out would discard. */
export function useQueuedMessageCount(): number {
  return useQueuedMessages().length;
}
