import type { ReactElement } from 'react';
import type { z } from 'zod';

interface CalendarFilterProps {
  label: string;
  value: string;
  schema: z.ZodType<string>;
  onChange: (date: string) => void;
}

/** Uncontrolled, because a date passes through values that `schema` refuses while it is typed. */
export function CalendarFilter({
  label,
  value,
  schema,
  onChange,
}: CalendarFilterProps): ReactElement {
  return (
    <input
      className="control control-compact"
      type="date"
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => {
        if (schema.safeParse(target.value).success) {
          onChange(target.value);
        }
      }}
    />
  );
}
