import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

/** The checkbox's appearance alone, for a row that is itself the control. */
export function CheckboxIndicator({
  checked,
}: {
  checked: boolean;
}): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.box, checked && styles.checkedBox]}>
      {checked && <Icon name="checkmark" size={17} color="onPrimary" />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  'aria-label'?: string;
}

export function Checkbox({
  label,
  checked,
  onChange,
  'aria-label': ariaLabel = label,
}: CheckboxProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={ariaLabel}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <CheckboxIndicator checked={checked} />
    </Touchable>
  );
}
