/**
 * The only module that converts between instants and Italy time.
 *
 * It applies the EU summer-time rule instead of dayjs's timezone plugin. The plugin reads
 * `Intl.DateTimeFormat.formatToParts`, whose parts Hermes mislabels on iOS (facebook/hermes#1601).
 */
import dayjs from 'dayjs';
import 'dayjs/locale/it';
import utc from 'dayjs/plugin/utc';

import type { Language } from '../text';
import { DAY_MS, HOUR_MS } from './units';

dayjs.extend(utc);

export const MONTH_PATTERN = 'YYYY-MM';
export const DATE_PATTERN = 'YYYY-MM-DD';
export const TIME_PATTERN = 'HH:mm';
const WALL_CLOCK_PATTERN = `${DATE_PATTERN} ${TIME_PATTERN}`;

const WINTER_OFFSET_MS = HOUR_MS;
const SUMMER_OFFSET_MS = 2 * HOUR_MS;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Clocks change at 01:00 UTC on the last Sunday of the month. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

export function getRomeOffsetMs(epochMs: number): number {
  const year = new Date(epochMs).getUTCFullYear();
  const isSummerTime =
    epochMs >= getClockChangeMs(year, MARCH_INDEX) &&
    epochMs < getClockChangeMs(year, OCTOBER_INDEX);
  return isSummerTime ? SUMMER_OFFSET_MS : WINTER_OFFSET_MS;
}

/** `formatPattern` uses dayjs tokens; `language` selects the names of days and months. */
export function formatRomeTime(
  epochMs: number,
  formatPattern: string,
  language: Language = 'en',
): string {
  return dayjs
    .utc(epochMs + getRomeOffsetMs(epochMs))
    .locale(language)
    .format(formatPattern);
}

/**
 * Converts `wallClock` (`YYYY-MM-DD HH:mm`) to epoch milliseconds. The hour that repeats in October
 * resolves to its first occurrence, and the hour that March skips resolves to the hour after it.
 */
export function parseRomeTime(wallClock: string): number {
  const wallClockAsUtc = dayjs.utc(wallClock);
  if (wallClockAsUtc.format(WALL_CLOCK_PATTERN) !== wallClock) {
    throw new RangeError(
      `wallClock must be a valid ${WALL_CLOCK_PATTERN}, received "${wallClock}"`,
    );
  }
  const summerTimeMs = wallClockAsUtc.valueOf() - SUMMER_OFFSET_MS;
  return wallClockAsUtc.valueOf() - getRomeOffsetMs(summerTimeMs);
}

/** The first instant of `month` (`YYYY-MM`) in Italy. */
export function parseRomeMonth(month: string): number {
  return parseRomeTime(`${month}-01 00:00`);
}

/** False for the hour that the March clock change skips. */
export function isExistingRomeTime(wallClock: string): boolean {
  return (
    formatRomeTime(parseRomeTime(wallClock), WALL_CLOCK_PATTERN) === wallClock
  );
}

/** Moves by calendar units and keeps the time of day, also across a clock change. */
export function addRomeCalendarUnits(
  epochMs: number,
  amount: number,
  unit: 'day' | 'month',
): number {
  const wallClockAsUtc = dayjs.utc(epochMs + getRomeOffsetMs(epochMs));
  return parseRomeTime(
    wallClockAsUtc.add(amount, unit).format(WALL_CLOCK_PATTERN),
  );
}

/** The instant at `timeOfDay` (`HH:mm`) on the Rome date of `epochMs`. */
export function setRomeTimeOfDay(epochMs: number, timeOfDay: string): number {
  return parseRomeTime(`${formatRomeTime(epochMs, DATE_PATTERN)} ${timeOfDay}`);
}

/** 0 when both instants share a Rome date, 1 when `toMs` is on the next date, and so on. */
export function countRomeCalendarDays(fromMs: number, toMs: number): number {
  const getDayIndex = (epochMs: number): number =>
    Math.floor((epochMs + getRomeOffsetMs(epochMs)) / DAY_MS);
  return getDayIndex(toMs) - getDayIndex(fromMs);
}
