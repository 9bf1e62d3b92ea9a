import {
  type AddressSuggestion,
  createPlaceSearch,
  MAX_ADDRESS_LENGTH,
} from '@corsia/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { QueryState } from '@/components';
import { useBranches } from '@/hooks/useCatalogue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';

import { listBundledPlaces } from '../utils/bundledPlaces';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_MS = 200;
const MAX_BUNDLED_MATCH_COUNT = 3;

interface AddressSuggestions {
  /** Available at once, also offline. */
  bundledMatches: AddressSuggestion[];
  /** The server's matches, without those in `bundledMatches`. */
  indexQuery: QueryState<AddressSuggestion[]>;
}

/** `searchText` must not be blank. */
export function useAddressSuggestions(searchText: string): AddressSuggestions {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const branches = useBranches().data;
  const searchPlaces = useMemo(
    () => createPlaceSearch(listBundledPlaces(branches ?? [])),
    [branches],
  );
  const currentQuery = searchText.slice(0, MAX_ADDRESS_LENGTH);
  const query = useDebouncedValue(currentQuery, DEBOUNCE_MS);
  const { data, error, refetch, isPlaceholderData } = useQuery({
    queryKey: ['addressSuggestions', query],
    queryFn: () => api.callOperation('searchAddresses', { query }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  const bundledMatches = searchPlaces(searchText).slice(
    0,
    MAX_BUNDLED_MATCH_COUNT,
  );
  const bundledLabels = new Set(
    bundledMatches.map(match => match.address.label),
  );
  const indexMatches = data?.filter(
    match => !bundledLabels.has(match.address.label),
  );
  // Earlier matches stay while the next ones load, but an earlier "no match" says nothing about this text.
  const isOutdated = isPlaceholderData || query !== currentQuery;
  const isUsable = !isOutdated || (isOnline && Boolean(data?.length));

  return {
    bundledMatches,
    indexQuery: { data: isUsable ? indexMatches : undefined, error, refetch },
  };
}
