import {
  addRomeCalendarUnits,
  countRomeCalendarDays,
  DATE_PATTERN,
  findLeadTimeRefusal,
  formatRomeTime,
  isExistingRomeTime,
  isWithinOpenHours,
  parseRomeTime,
  setRomeTimeOfDay,
  TIME_PATTERN,
  type Branch,
} from '@corsia/domain';

import type { RentalPeriod } from '@/store/rentalSearch.slice';

export type PeriodField = keyof RentalPeriod;

export interface PeriodSelection {
  period: RentalPeriod;
  /** The field that the next calendar tap sets. */
  activeField: PeriodField;
}

const HALF_HOUR_SLOTS = Array.from({ length: 24 }, (_, hour) =>
  String(hour).padStart(2, '0'),
).flatMap(hour => [`${hour}:00`, `${hour}:30`]);

function moveToDate(epochMs: number, date: string): number {
  return parseRomeTime(`${date} ${formatRomeTime(epochMs, TIME_PATTERN)}`);
}

/** Applies a calendar tap on `date` (`YYYY-MM-DD`). A new pickup date moves the return by as many days. */
export function selectPeriodDate(
  { period, activeField }: PeriodSelection,
  date: string,
): PeriodSelection {
  if (
    activeField === 'returnAt' &&
    date >= formatRomeTime(period.pickupAt, DATE_PATTERN)
  ) {
    return {
      period: { ...period, returnAt: moveToDate(period.returnAt, date) },
      activeField: 'pickupAt',
    };
  }
  const pickupAt = moveToDate(period.pickupAt, date);
  const returnAt = addRomeCalendarUnits(
    period.returnAt,
    countRomeCalendarDays(period.pickupAt, pickupAt),
    'day',
  );
  return { period: { pickupAt, returnAt }, activeField: 'returnAt' };
}

/** Lists the half hours (`HH:mm`) at which `branch` is open on the Rome date of `dayMs`. */
export function listOpenSlots(branch: Branch, dayMs: number): string[] {
  const date = formatRomeTime(dayMs, DATE_PATTERN);
  return HALF_HOUR_SLOTS.filter(
    slot =>
      isExistingRomeTime(`${date} ${slot}`) &&
      isWithinOpenHours(branch.openHours, setRomeTimeOfDay(dayMs, slot)),
  );
}

/** Lists the open slots that are also inside the booking window. */
export function listPickupSlots(
  branch: Branch,
  dayMs: number,
  nowMs: number,
): string[] {
  return listOpenSlots(branch, dayMs).filter(
    slot => findLeadTimeRefusal(setRomeTimeOfDay(dayMs, slot), nowMs) === null,
  );
}
