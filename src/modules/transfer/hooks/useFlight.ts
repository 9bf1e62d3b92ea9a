import type { Flight } from '@corsia/domain';

import type { LiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { useUserLiveQuery } from '@/hooks/useUserLiveQuery';

/** The data is `null` until the flight's first status is recorded. */
export function useFlight(flightId: string): LiveQuery<Flight | null> {
  const { transfer } = useServices();
  return useUserLiveQuery({
    queryKey: ['flight', flightId],
    createSubscription: () => transfer.subscribeToFlight(flightId),
    isPersisted: true,
  });
}
