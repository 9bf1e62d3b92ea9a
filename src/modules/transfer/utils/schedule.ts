import {
  addRomeCalendarUnits,
  countRomeCalendarDays,
  DATE_PATTERN,
  findScheduleRefusal,
  formatRomeTime,
  isExistingRomeTime,
  parseRomeTime,
  setRomeTimeOfDay,
} from '@corsia/domain';

const DEFAULT_TIME_OF_DAY = '10:00';
const MINUTE_STEP = 5;
const LAST_MINUTE = '55';

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

const HOURS = Array.from({ length: 24 }, (_, hour) => formatTwoDigits(hour));
const MINUTES = Array.from({ length: 60 / MINUTE_STEP }, (_, index) =>
  formatTwoDigits(index * MINUTE_STEP),
);

/** A time remembered from an earlier day gives way to tomorrow morning. */
export function resolveScheduledAt(
  storedAt: number | null,
  nowMs: number,
): number {
  if (storedAt !== null && countRomeCalendarDays(nowMs, storedAt) >= 0) {
    return storedAt;
  }
  return setRomeTimeOfDay(
    addRomeCalendarUnits(nowMs, 1, 'day'),
    DEFAULT_TIME_OF_DAY,
  );
}

/** Lists the hours (`HH`) of the day of `scheduledAt` that exist and are not too soon. */
export function listHours(
  scheduledAt: number,
  isArrival: boolean,
  nowMs: number,
): string[] {
  const date = formatRomeTime(scheduledAt, DATE_PATTERN);
  return HOURS.filter(hour => {
    const lastWallClock = `${date} ${hour}:${LAST_MINUTE}`;
    return (
      isExistingRomeTime(lastWallClock) &&
      findScheduleRefusal(parseRomeTime(lastWallClock), isArrival, nowMs)
        ?.code !== 'pickup_too_soon'
    );
  });
}

/** Lists the minutes (`mm`) in steps of five, and the minute of `scheduledAt`. */
export function listMinutes(scheduledAt: number): string[] {
  return [...new Set([...MINUTES, formatRomeTime(scheduledAt, 'mm')])].sort();
}
