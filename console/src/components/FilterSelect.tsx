import type { ReactElement } from 'react';

import { createOptions, OptionList } from '../forms/fields';

interface FilterSelectProps<Value extends string> {
  label: string;
  value: Value;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function FilterSelect<Value extends string>({
  label,
  value,
  values,
  getLabel,
  onChange,
}: FilterSelectProps<Value>): ReactElement {
  return (
    <select
      className="control control-compact"
      aria-label={label}
      value={value}
      onChange={event => onChange(event.target.value as Value)}
    >
      <OptionList options={createOptions(values, getLabel)} />
    </select>
  );
}
