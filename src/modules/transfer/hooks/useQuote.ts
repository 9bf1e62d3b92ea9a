import type { Quote } from '@corsia/domain';
import {
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { useUserId } from '@/hooks/useUserId';
import { getUserQueryKey } from '@/hooks/useUserLiveQuery';

export function getQuoteQueryKey(
  userId: string | null,
  quoteId: string,
): QueryKey {
  return getUserQueryKey(userId, ['quote', quoteId]);
}

/** An instant quote comes from the reply that created it. An agent's quote can be withdrawn, so it is read again. */
export function useQuote(quoteId: string): UseQueryResult<Quote> {
  const { api } = useServices();
  const userId = useUserId();

  return useQuery({
    queryKey: getQuoteQueryKey(userId, quoteId),
    queryFn: () => api.callOperation('getQuote', { quoteId }),
    staleTime: query => (query.state.data?.groupRequestId ? 0 : Infinity),
    // Signing in changes the key, and the quote stays on screen meanwhile.
    placeholderData: previousQuote =>
      previousQuote?.id === quoteId ? previousQuote : undefined,
  });
}
