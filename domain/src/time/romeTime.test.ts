import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';

import {
  addRomeCalendarUnits,
  countRomeCalendarDays,
  formatRomeTime,
  getRomeOffsetMs,
  isExistingRomeTime,
  parseRomeTime,
} from './romeTime';
import { HOUR_MS, MINUTE_MS } from './units';

dayjs.extend(timezone);

function listInstantsAroundClockChanges(year) {
  return [2, 9].flatMap(monthIndex =>
    [24, 25, 26, 27, 28, 29, 30, 31].flatMap(day => {
      const changeMs = Date.UTC(year, monthIndex, day, 1);
      return [changeMs - MINUTE_MS, changeMs];
    }),
  );
}

const YEARS = Array.from({ length: 17 }, (_, index) => 2024 + index);

test.each(YEARS)('agrees with the timezone plugin in %i', year => {
  const instants = listInstantsAroundClockChanges(year);

  expect(instants.map(getRomeOffsetMs)).toEqual(
    instants.map(
      epochMs => dayjs(epochMs).tz('Europe/Rome').utcOffset() * MINUTE_MS,
    ),
  );
});

test('parses a July wall clock as UTC+2', () => {
  expect(parseRomeTime('2027-07-05 10:00')).toBe(
    Date.parse('2027-07-05T08:00Z'),
  );
});

test('parses a January wall clock as UTC+1', () => {
  expect(parseRomeTime('2027-01-05 10:00')).toBe(
    Date.parse('2027-01-05T09:00Z'),
  );
});

test('parses the repeated October hour as its first occurrence', () => {
  expect(parseRomeTime('2027-10-31 02:30')).toBe(
    Date.parse('2027-10-31T00:30Z'),
  );
});

test('rejects a date that the calendar does not have', () => {
  expect(() => parseRomeTime('2027-02-30 10:00')).toThrow(
    'received "2027-02-30 10:00"',
  );
});

test('formats a late UTC evening as the next Rome date', () => {
  expect(formatRomeTime(Date.parse('2027-07-04T22:30Z'), 'D MMMM, HH:mm')).toBe(
    '5 July, 00:30',
  );
});

test('formats day and month names in Italian', () => {
  expect(
    formatRomeTime(Date.parse('2027-01-14T09:00Z'), 'ddd D MMM', 'it'),
  ).toBe('gio 14 gen');
});

test.each([
  ['2027-03-28 01:30', true],
  ['2027-03-28 02:30', false],
  ['2027-03-28 03:00', true],
])('reports whether %s exists', (wallClock, isExpected) => {
  expect(isExistingRomeTime(wallClock)).toBe(isExpected);
});

test('keeps the time of day when adding a day across a clock change', () => {
  const startMs = parseRomeTime('2027-03-27 10:00');

  expect(addRomeCalendarUnits(startMs, 1, 'day') - startMs).toBe(23 * HOUR_MS);
});

test('counts one calendar day across Rome midnight', () => {
  expect(
    countRomeCalendarDays(
      parseRomeTime('2027-01-10 23:50'),
      parseRomeTime('2027-01-11 00:10'),
    ),
  ).toBe(1);
});
