import type { Branch, Vehicle } from '@corsia/domain';

import { type LiveQuery, useLiveQuery } from './useLiveQuery';
import { useServices } from './useServices';

export function useBranches(): LiveQuery<Branch[]> {
  const { catalogue } = useServices();
  return useLiveQuery({
    queryKey: ['branches'],
    subscription: catalogue.subscribeToBranches(),
    isPersisted: true,
  });
}

export function useVehicles(): LiveQuery<Vehicle[]> {
  const { catalogue } = useServices();
  return useLiveQuery({
    queryKey: ['vehicles'],
    subscription: catalogue.subscribeToVehicles(),
    isPersisted: true,
  });
}
