import type { ReactElement } from 'react';

import { BottomSheet } from '../BottomSheet/BottomSheet';
import type { IconName } from '../Icon/Icon';
import { ListGroup } from '../ListGroup/ListGroup';
import { ListRow } from '../ListRow/ListRow';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single-choice list that closes when an option is chosen. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {options.map(option => (
          <ListRow
            key={option.label}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            accessory="radio"
            checked={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
