import { parseRomeTime } from '@corsia/domain';

/** Returns noon in Italy on `date` (`YYYY-MM-DD`), a time that no clock change skips. */
export function parseCalendarDate(date: string): number {
  return parseRomeTime(`${date} 12:00`);
}
