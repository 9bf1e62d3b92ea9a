import type { User } from '@corsia/domain';

import type { LiveQuery } from './useLiveQuery';
import { useServices } from './useServices';
import { useUserLiveQuery } from './useUserLiveQuery';

/** `data` is `undefined` for a guest and while loading, and `null` once the account is deleted. */
export function useCurrentUser(): LiveQuery<User | null> {
  const { account } = useServices();
  return useUserLiveQuery({
    queryKey: ['profile'],
    createSubscription: account.subscribeToUser,
    isPersisted: true,
  });
}
