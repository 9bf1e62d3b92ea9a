import type { DeletionBlocker } from '@corsia/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';

/** Checks again on each return to the screen, since the customer may have cancelled the blocking booking. */
export function useDeletionBlocker(): UseQueryResult<DeletionBlocker | null> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['deletionBlocker'],
    queryFn: async () =>
      (await api.callOperation('checkAccountDeletion', {})).blocker,
    enabled: useIsFocused(),
    gcTime: 0,
  });
}
