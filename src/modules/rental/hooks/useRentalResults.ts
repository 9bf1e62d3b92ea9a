import type { Extra } from '@corsia/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { QueryState } from '@/components';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/store/hooks';
import { selectExtraIds } from '@/store/rentalSearch.slice';

import { createRentalOffer, type RentalOffer } from '../utils/rentalOffers';
import type { ResolvedRentalSearch } from '../utils/resolveRentalSearch';
import { useRentalSearch } from './useRentalSearch';

export interface RentalResults extends ResolvedRentalSearch {
  offers: RentalOffer[];
  extras: Extra[];
  selectedExtras: Extra[];
}

/** Prices the available vehicles on the phone, so that a change of extras needs no server call. */
export function useRentalResults(): QueryState<RentalResults> {
  const { api } = useServices();
  const extraIds = useAppSelector(selectExtraIds);
  const searchQuery = useRentalSearch();
  const resolvedSearch = searchQuery.data;
  const refusal = resolvedSearch?.refusal;
  const validSearch = refusal ? undefined : resolvedSearch?.search;

  // Results, Compare and Rental detail share one reply, which is dropped when the last of them closes.
  const {
    data: availability,
    error,
    refetch,
  } = useQuery({
    queryKey: ['rentalAvailability', resolvedSearch?.search],
    queryFn: validSearch
      ? () => api.callOperation('searchRentals', validSearch)
      : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });

  const data = useMemo(() => {
    if (!resolvedSearch || !availability) {
      return undefined;
    }
    const { vehicles, extras } = availability;
    const selectedExtras = extras.filter(extra => extraIds.includes(extra.id));
    const offers = vehicles.map(vehicle =>
      createRentalOffer(resolvedSearch.search, vehicle, selectedExtras),
    );
    return { ...resolvedSearch, offers, extras, selectedExtras };
  }, [resolvedSearch, availability, extraIds]);

  if (!validSearch) {
    return {
      data,
      error: refusal ?? searchQuery.error,
      refetch: searchQuery.refetch,
    };
  }
  return { data, error, refetch };
}
