import type { SavedCard } from '@corsia/domain';
import { useMemo } from 'react';

import type { LiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { useUserLiveQuery } from '@/hooks/useUserLiveQuery';

/** The default card comes first, then the others by latest expiry. Expired cards are included. */
export function useSavedCards(): LiveQuery<SavedCard[]> {
  const { wallet } = useServices();
  const query = useUserLiveQuery({
    queryKey: ['savedCards'],
    createSubscription: wallet.subscribeToSavedCards,
    isPersisted: true,
  });
  const data = useMemo(
    () =>
      query.data &&
      [...query.data].sort(
        (first, second) =>
          Number(second.isDefault) - Number(first.isDefault) ||
          second.expYear - first.expYear ||
          second.expMonth - first.expMonth,
      ),
    [query.data],
  );
  return { ...query, data };
}
