import type { Reward } from '@corsia/domain';

import { type LiveQuery, useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';

/** The active rewards, cheapest first. */
export function useRewards(): LiveQuery<Reward[]> {
  const { club } = useServices();
  const query = useLiveQuery({
    queryKey: ['rewards'],
    subscription: club.subscribeToActiveRewards(),
    isPersisted: true,
  });
  return {
    ...query,
    data:
      query.data &&
      [...query.data].sort(
        (first, second) => first.costPoints - second.costPoints,
      ),
  };
}
