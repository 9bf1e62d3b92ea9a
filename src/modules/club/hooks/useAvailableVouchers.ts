import type { Voucher } from '@corsia/domain';

import type { LiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { useUserLiveQuery } from '@/hooks/useUserLiveQuery';

export function useAvailableVouchers(): LiveQuery<Voucher[]> {
  const { club } = useServices();
  return useUserLiveQuery({
    queryKey: ['vouchers'],
    createSubscription: club.subscribeToAvailableVouchers,
    isPersisted: true,
  });
}
