import * as z from 'zod';

import { ApiError, type Refusal } from '../api/apiError';
import type { Branch } from '../catalogue';
import { documentIdSchema, instantSchema } from '../text';
import { addRomeCalendarUnits, HOUR_MS } from '../time';
import { formatOpenHours, isWithinOpenHours } from './openHours';
import { countRentalDays } from './pricing';

export const MIN_LEAD_HOURS = 2;
export const MAX_LEAD_MONTHS = 12;
export const MAX_RENTAL_DAYS = 30;

export const rentalSearchSchema = z.object({
  pickupBranchId: documentIdSchema,
  returnBranchId: documentIdSchema,
  pickupAt: instantSchema,
  returnAt: instantSchema,
});
export type RentalSearch = z.infer<typeof rentalSearchSchema>;

export interface RentalBranches {
  pickupBranch: Branch;
  returnBranch: Branch;
}

export type RentalSearchRefusals = Record<
  'pickupAt' | 'returnAt',
  Refusal | null
>;

/** The booking window of every trip: rentals, transfers and minibuses. */
export function findLeadTimeRefusal(
  pickupAt: number,
  nowMs: number,
): Refusal | null {
  if (pickupAt < nowMs + MIN_LEAD_HOURS * HOUR_MS) {
    return { code: 'pickup_too_soon', details: { minHours: MIN_LEAD_HOURS } };
  }
  if (pickupAt > addRomeCalendarUnits(nowMs, MAX_LEAD_MONTHS, 'month')) {
    return { code: 'pickup_too_far', details: { maxMonths: MAX_LEAD_MONTHS } };
  }
  return null;
}

function findDurationRefusal({
  pickupAt,
  returnAt,
}: RentalSearch): Refusal | null {
  if (returnAt <= pickupAt) {
    return { code: 'return_before_pickup', details: {} };
  }
  if (countRentalDays(pickupAt, returnAt) > MAX_RENTAL_DAYS) {
    return { code: 'rental_too_long', details: { maxDays: MAX_RENTAL_DAYS } };
  }
  return null;
}

function findOpenHoursRefusal(branch: Branch, epochMs: number): Refusal | null {
  if (isWithinOpenHours(branch.openHours, epochMs)) {
    return null;
  }
  return {
    code: 'branch_closed',
    details: {
      branchName: branch.name,
      openHours: formatOpenHours(branch.openHours),
    },
  };
}

export function validateRentalSearch(
  search: RentalSearch,
  { pickupBranch, returnBranch }: RentalBranches,
  nowMs: number,
): RentalSearchRefusals {
  return {
    pickupAt:
      findLeadTimeRefusal(search.pickupAt, nowMs) ??
      findOpenHoursRefusal(pickupBranch, search.pickupAt),
    returnAt:
      findDurationRefusal(search) ??
      findOpenHoursRefusal(returnBranch, search.returnAt),
  };
}

export function assertValidRentalSearch(
  search: RentalSearch,
  branches: RentalBranches,
  nowMs: number,
): void {
  const refusals = validateRentalSearch(search, branches, nowMs);
  const refusal = refusals.pickupAt ?? refusals.returnAt;
  if (refusal) {
    throw new ApiError(
      refusal.code,
      `pickupAt ${search.pickupAt} with returnAt ${search.returnAt} is refused: ${refusal.code}`,
      refusal.details,
    );
  }
}

/** `Milano Centrale`, or `Milano Centrale → Roma Termini` for a one-way rental. */
export function formatBranchRoute(
  pickupBranch: Branch,
  returnBranch: Branch,
): string {
  return pickupBranch.id === returnBranch.id
    ? pickupBranch.name
    : `${pickupBranch.name} → ${returnBranch.name}`;
}
