import { createContext } from 'react';

/** Dates are `YYYY-MM-DD`, so they compare as strings. */
export interface CalendarProps {
  startDate: string | undefined;
  /** The last day of a range. Omit it to select a single day. */
  endDate?: string;
  minDate: string;
  maxDate?: string;
  onSelectDate: (date: string) => void;
}

/** react-native-calendars passes no custom props to its `dayComponent`. */
export const CalendarContext = createContext<CalendarProps | null>(null);
