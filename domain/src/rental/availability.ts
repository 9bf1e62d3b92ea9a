import type { Inventory, Reservation } from '../catalogue';
import { HOUR_MS } from '../time';
import { isOneWayRental } from './pricing';
import type { RentalSearch } from './search';

/** A unit stays reserved after its return, for cleaning and refuelling. */
const TURNAROUND_MS = HOUR_MS;

type ReservationPeriod = Omit<Reservation, 'bookingId'>;

interface Interval {
  startMs: number;
  endMs: number;
}

export function createReservationPeriod(
  search: RentalSearch,
): ReservationPeriod {
  return {
    pickupAt: search.pickupAt,
    returnAt: isOneWayRental(search) ? null : search.returnAt,
    isHandedOver: false,
  };
}

function getReservedInterval(
  { pickupAt, returnAt, isHandedOver }: ReservationPeriod,
  nowMs: number,
): Interval {
  const startMs = isHandedOver ? Math.min(pickupAt, nowMs) : pickupAt;
  if (returnAt === null) {
    return { startMs, endMs: Infinity };
  }
  const isOverdue = isHandedOver && returnAt < nowMs;
  return { startMs, endMs: isOverdue ? Infinity : returnAt + TURNAROUND_MS };
}

function containsInstant(interval: Interval, epochMs: number): boolean {
  return interval.startMs <= epochMs && epochMs < interval.endMs;
}

/** The most intervals that overlap at one of `instants`. */
function countPeakOverlap(intervals: Interval[], instants: number[]): number {
  return Math.max(
    0,
    ...instants.map(
      epochMs =>
        intervals.filter(interval => containsInstant(interval, epochMs)).length,
    ),
  );
}

/** The fewest units that can serve every open reservation. */
export function countRequiredUnits(
  { reservations }: Pick<Inventory, 'reservations'>,
  nowMs: number,
): number {
  const reserved = reservations.map(reservation =>
    getReservedInterval(reservation, nowMs),
  );
  return countPeakOverlap(
    reserved,
    reserved.map(interval => interval.startMs),
  );
}

/** True when some unit is free at every instant of `search`. */
export function hasAvailableUnit(
  inventory: Inventory,
  search: RentalSearch,
  nowMs: number,
): boolean {
  const requested = getReservedInterval(createReservationPeriod(search), nowMs);
  const reserved = inventory.reservations.map(reservation =>
    getReservedInterval(reservation, nowMs),
  );

  // The number of reserved units rises only where an interval starts.
  const startInstants = [requested, ...reserved]
    .map(interval => interval.startMs)
    .filter(startMs => containsInstant(requested, startMs));
  return countPeakOverlap(reserved, startInstants) < inventory.unitCount;
}
