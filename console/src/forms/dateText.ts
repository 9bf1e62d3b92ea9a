// Native date and time inputs follow the browser's locale, which can put the month first and use AM/PM.

const DAY_FIRST_DATE_PATTERN = /^(\d{1,2})[\s./-]+(\d{1,2})[\s./-]+(\d{4})$/;
const TIME_OF_DAY_PATTERN = /^([01]?\d|2[0-3])[\s.,:]?([0-5]\d)$/;

/** Converts `5/3/2040` or `05.03.2040` to `2040-03-05`. Other text gives `''`, which a date schema refuses. */
export function parseDate(text: string): string {
  const [, day, month, year] = DAY_FIRST_DATE_PATTERN.exec(text.trim()) ?? [];
  return day && month && year
    ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
    : '';
}

/** Converts `6:40`, `6.40` or `0640` to `06:40`. Other text gives `null`. */
export function parseTimeOfDay(text: string): string | null {
  const [, hour, minute] = TIME_OF_DAY_PATTERN.exec(text.trim()) ?? [];
  return hour && minute ? `${hour.padStart(2, '0')}:${minute}` : null;
}
