import { addRomeCalendarUnits, setRomeTimeOfDay } from '@corsia/domain';

/** `timeOfDay` in Italy, `dayCount` dates from today. A negative `dayCount` is in the past. */
export function getTimeInDays(dayCount: number, timeOfDay = '10:00'): number {
  return setRomeTimeOfDay(
    addRomeCalendarUnits(Date.now(), dayCount, 'day'),
    timeOfDay,
  );
}
