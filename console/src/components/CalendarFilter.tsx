import './CalendarFilter.css';

import { parseRomeTime } from '@corsia/domain';
import { CalendarDays } from 'lucide-react';
import { type ReactElement, useRef } from 'react';

import { useFormatters } from '../hooks/useFormatters';
import { Button } from './Button';

interface CalendarFilterProps {
  label: string;
  /** `YYYY-MM-DD`. */
  date: string;
  /** Receives `''` when the calendar is cleared. */
  onChange: (date: string) => void;
}

/** Opens the browser's calendar. The input itself is invisible, because its text follows the browser's locale. */
export function CalendarFilter({
  label,
  date,
  onChange,
}: CalendarFilterProps): ReactElement {
  const { formatDate } = useFormatters();
  const inputRef = useRef<HTMLInputElement>(null);
  const dateText = formatDate(parseRomeTime(`${date} 00:00`));
  return (
    <span className="calendar-filter">
      <Button
        icon={CalendarDays}
        aria-label={`${label}: ${dateText}`}
        onClick={() => inputRef.current?.showPicker()}
      >
        {dateText}
      </Button>
      <input
        ref={inputRef}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={date}
        onChange={event => onChange(event.target.value)}
      />
    </span>
  );
}
