import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** Defaults to `radio` when `selected` is given, and to `button` otherwise. */
  role?: 'button' | 'radio' | 'checkbox';
  /** Uses equal-width digits. */
  tabular?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  role = selected === undefined ? 'button' : 'radio',
  tabular,
  'aria-label': ariaLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const contentColor = selected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <Text variant="chip" color={contentColor} tabular={tabular}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
