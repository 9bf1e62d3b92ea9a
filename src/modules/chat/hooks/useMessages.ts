import type { ChatMessage } from '@corsia/domain';

import {
  type PagedLiveQuery,
  usePagedLiveQuery,
} from '@/hooks/usePagedLiveQuery';
import { useServices } from '@/hooks/useServices';

const PAGE_SIZE = 30;

/** Newest first. */
export function useMessages(): PagedLiveQuery<ChatMessage> {
  const { chat } = useServices();
  return usePagedLiveQuery({
    queryKey: ['messages'],
    pageSize: PAGE_SIZE,
    createSubscription: chat.subscribeToMessages,
  });
}
