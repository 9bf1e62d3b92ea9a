import type { Extra, Vehicle } from '../catalogue';
import { type PriceLine, sumAmounts } from '../money';
import { DAY_MS, getRomeOffsetMs } from '../time';
import type { RentalSearch } from './search';

export const ONE_WAY_FEE_CENTS = 5_000;
export const EXTRA_KM_CENTS = 25;

export interface RentalPrice {
  dayCount: number;
  includedKm: number;
  lines: PriceLine[];
  totalCents: number;
}

/** Uses the shorter of the elapsed time and the Rome wall-clock time, so a clock change never adds a day. */
export function countRentalDays(pickupMs: number, returnMs: number): number {
  const elapsedMs = returnMs - pickupMs;
  const wallClockMs =
    elapsedMs + getRomeOffsetMs(returnMs) - getRomeOffsetMs(pickupMs);
  return Math.max(1, Math.ceil(Math.min(elapsedMs, wallClockMs) / DAY_MS));
}

export function isOneWayRental(search: RentalSearch): boolean {
  return search.pickupBranchId !== search.returnBranchId;
}

export function calculateRentalPrice(
  search: RentalSearch,
  vehicle: Vehicle,
  extras: readonly Extra[],
): RentalPrice {
  const dayCount = countRentalDays(search.pickupAt, search.returnAt);
  const lines: PriceLine[] = [
    {
      kind: 'rental_days',
      quantity: dayCount,
      unitCents: vehicle.dailyRateCents,
      amountCents: dayCount * vehicle.dailyRateCents,
    },
    ...extras.map<PriceLine>(extra => ({
      kind: 'extra',
      name: extra.name,
      quantity: dayCount,
      unitCents: extra.pricePerDayCents,
      amountCents: dayCount * extra.pricePerDayCents,
    })),
  ];
  if (isOneWayRental(search)) {
    lines.push({
      kind: 'one_way_fee',
      quantity: 1,
      unitCents: ONE_WAY_FEE_CENTS,
      amountCents: ONE_WAY_FEE_CENTS,
    });
  }
  return {
    dayCount,
    includedKm: dayCount * vehicle.includedKmPerDay,
    lines,
    totalCents: sumAmounts(lines),
  };
}
