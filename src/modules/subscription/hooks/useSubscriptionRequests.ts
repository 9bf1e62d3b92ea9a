import type { SubscriptionRequest } from '@corsia/domain';

import {
  type PagedLiveQuery,
  usePagedLiveQuery,
} from '@/hooks/usePagedLiveQuery';
import { useServices } from '@/hooks/useServices';

const PAGE_SIZE = 10;

export function useSubscriptionRequests(): PagedLiveQuery<SubscriptionRequest> {
  const { subscription } = useServices();
  return usePagedLiveQuery({
    queryKey: ['subscriptionRequests'],
    pageSize: PAGE_SIZE,
    createSubscription: subscription.subscribeToRequests,
  });
}
