import { useServices } from '@/hooks/useServices';
import { useUserLiveQuery } from '@/hooks/useUserLiveQuery';

export function useUnreadReplyCount(): number {
  const { chat } = useServices();
  const threadQuery = useUserLiveQuery({
    queryKey: ['chatThread'],
    createSubscription: chat.subscribeToThread,
    isPersisted: true,
  });
  return threadQuery.data?.customerUnreadCount ?? 0;
}
