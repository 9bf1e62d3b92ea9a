import type { PointsEntry } from '@corsia/domain';

import {
  type PagedLiveQuery,
  usePagedLiveQuery,
} from '@/hooks/usePagedLiveQuery';
import { useServices } from '@/hooks/useServices';

const PAGE_SIZE = 20;

export function usePointsEntries(): PagedLiveQuery<PointsEntry> {
  const { club } = useServices();
  return usePagedLiveQuery({
    queryKey: ['pointsEntries'],
    pageSize: PAGE_SIZE,
    createSubscription: club.subscribeToPointsEntries,
  });
}
