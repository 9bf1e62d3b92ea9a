import { formatRomeTime, TIME_PATTERN } from '../time';

export const OPEN_HOURS_PATTERN =
  /^([01]\d|2[0-3]):[0-5]\d-(([01]\d|2[0-3]):[0-5]\d|24:00)$/;
export const ALWAYS_OPEN_HOURS = '00:00-24:00';

/** The closing time counts as open. Hours such as `06:00-01:00` run past midnight. */
export function isWithinOpenHours(openHours: string, epochMs: number): boolean {
  const [openingTime = '', closingTime = ''] = openHours.split('-');
  const timeOfDay = formatRomeTime(epochMs, TIME_PATTERN);
  return openingTime <= closingTime
    ? timeOfDay >= openingTime && timeOfDay <= closingTime
    : timeOfDay >= openingTime || timeOfDay <= closingTime;
}

export function formatOpenHours(openHours: string): string {
  return openHours.replace('-', '–');
}
