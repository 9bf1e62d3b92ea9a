import type { Ride } from '@corsia/domain';

import type { LiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { useUserLiveQuery } from '@/hooks/useUserLiveQuery';

/** Changes with every driver position, so only the components that show a position call it. */
export function useRide(bookingId: string): LiveQuery<Ride | null> {
  const { transfer } = useServices();
  return useUserLiveQuery({
    queryKey: ['ride', bookingId],
    createSubscription: () => transfer.subscribeToRide(bookingId),
    isPersisted: true,
  });
}
