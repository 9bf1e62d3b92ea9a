import {
  addRomeCalendarUnits,
  countRomeCalendarDays,
  setRomeTimeOfDay,
  validateRentalSearch,
  type Branch,
  type Refusal,
  type RentalBranches,
  type RentalSearch,
  type RentalSearchRefusals,
} from '@corsia/domain';

import type {
  RentalPeriod,
  RentalSearchDraft,
} from '@/store/rentalSearch.slice';

const DEFAULT_BRANCH_ID = 'milano-centrale';
const DEFAULT_TIME_OF_DAY = '10:00';
const DEFAULT_LEAD_DAYS = 3;
const DEFAULT_RENTAL_DAYS = 3;

export interface ResolvedRentalSearch extends RentalBranches {
  search: RentalSearch;
  refusals: RentalSearchRefusals;
  /** The first of `refusals`; `null` when the search is valid. */
  refusal: Refusal | null;
}

/** Replaces an absent `period`, or one whose pickup date has passed, with the default. */
function resolvePeriod(
  period: RentalPeriod | null,
  nowMs: number,
): RentalPeriod {
  if (period && countRomeCalendarDays(nowMs, period.pickupAt) >= 0) {
    return period;
  }
  const pickupAt = addRomeCalendarUnits(
    setRomeTimeOfDay(nowMs, DEFAULT_TIME_OF_DAY),
    DEFAULT_LEAD_DAYS,
    'day',
  );
  return {
    pickupAt,
    returnAt: addRomeCalendarUnits(pickupAt, DEFAULT_RENTAL_DAYS, 'day'),
  };
}

/** Completes `draft` with defaults and validates it. Returns `null` when `branches` is empty. */
export function resolveRentalSearch(
  draft: RentalSearchDraft,
  branches: readonly Branch[],
  nowMs: number,
): ResolvedRentalSearch | null {
  const findBranch = (branchId: string | null): Branch | undefined =>
    branches.find(branch => branch.id === branchId);

  const pickupBranch =
    findBranch(draft.pickupBranchId) ??
    findBranch(DEFAULT_BRANCH_ID) ??
    branches[0];
  if (!pickupBranch) {
    return null;
  }
  const returnBranch = findBranch(draft.returnBranchId) ?? pickupBranch;
  const search = {
    pickupBranchId: pickupBranch.id,
    returnBranchId: returnBranch.id,
    ...resolvePeriod(draft.period, nowMs),
  };

  const refusals = validateRentalSearch(
    search,
    { pickupBranch, returnBranch },
    nowMs,
  );

  return {
    search,
    pickupBranch,
    returnBranch,
    refusals,
    refusal: refusals.pickupAt ?? refusals.returnAt,
  };
}
