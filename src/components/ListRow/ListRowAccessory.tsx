import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckboxIndicator } from '../Checkbox/Checkbox';
import { Icon } from '../Icon/Icon';
import { SwitchIndicator } from '../SwitchIndicator/SwitchIndicator';
import { useStyles } from './styles';

export type AccessoryType =
  'chevron' | 'none' | 'switch' | 'radio' | 'checkbox';

interface ListRowAccessoryProps {
  type: AccessoryType;
  checked: boolean;
}

export function ListRowAccessory({
  type,
  checked,
}: ListRowAccessoryProps): ReactElement | null {
  const styles = useStyles();

  switch (type) {
    case 'chevron':
      return <Icon name="chevron-forward" size={18} color="textSecondary" />;
    case 'switch':
      return <SwitchIndicator checked={checked} />;
    case 'checkbox':
      return <CheckboxIndicator checked={checked} />;
    case 'radio':
      return <View style={[styles.radio, checked && styles.checkedRadio]} />;
    case 'none':
      return null;
  }
}
