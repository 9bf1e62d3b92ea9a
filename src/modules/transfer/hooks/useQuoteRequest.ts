import type { ApiError, Quote, TransferSearch } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useOperation } from '@/hooks/useOperation';
import { useUserId } from '@/hooks/useUserId';

import { getQuoteQueryKey } from './useQuote';

export interface QuoteRequest {
  requestQuote: (search: TransferSearch) => void;
  isPending: boolean;
  error: ApiError | null;
}

/** Calls `onQuote` with an instant price, or opens the group request for a trip that has none. */
export function useQuoteRequest(onQuote: (quote: Quote) => void): QuoteRequest {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const { mutate, isPending, error } = useOperation('createQuote');

  function requestQuote(search: TransferSearch): void {
    mutate(search, {
      onSuccess: outcome => {
        if (outcome.kind === 'group_request') {
          navigation.navigate('GroupRequest', {
            search,
            reason: outcome.reason,
          });
          return;
        }
        queryClient.setQueryData(
          getQuoteQueryKey(userId, outcome.quote.id),
          outcome.quote,
        );
        onQuote(outcome.quote);
      },
    });
  }

  return { requestQuote, isPending, error };
}
