import type { Contract } from '@corsia/domain';

import type { LiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { useUserLiveQuery } from '@/hooks/useUserLiveQuery';

/** `data` is `null` until the server has issued the contract, a moment after the booking is confirmed. */
export function useContract(bookingId: string): LiveQuery<Contract | null> {
  const { documents } = useServices();
  return useUserLiveQuery({
    queryKey: ['contract', bookingId],
    createSubscription: () => documents.subscribeToContract(bookingId),
    isPersisted: true,
  });
}
