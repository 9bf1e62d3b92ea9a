import { MINUTE_MS } from '@corsia/domain';
import { useMemo } from 'react';

import type { QueryState } from '@/components';
import { useBranches } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/store/hooks';
import { selectRentalSearchDraft } from '@/store/rentalSearch.slice';

import {
  resolveRentalSearch,
  type ResolvedRentalSearch,
} from '../utils/resolveRentalSearch';

/** The current search, validated again every minute. `data` is `null` when there is no branch. */
export function useRentalSearch(): QueryState<ResolvedRentalSearch | null> {
  const { data: branches, error, refetch } = useBranches();
  const draft = useAppSelector(selectRentalSearchDraft);
  const nowMs = useNow(MINUTE_MS);

  const data = useMemo(
    () => branches && resolveRentalSearch(draft, branches, nowMs),
    [draft, branches, nowMs],
  );

  return { data, error, refetch };
}
