import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { useTimingValue } from '@/theme';

import { Touchable } from '../Touchable/Touchable';
import { THUMB_TRAVEL, useStyles } from './styles';

/** The switch's appearance alone, for a row that is itself the control. */
export function SwitchIndicator({
  checked,
}: {
  checked: boolean;
}): ReactElement {
  const styles = useStyles();
  const translateX = useTimingValue(checked ? THUMB_TRAVEL : 0);

  return (
    <View style={[styles.track, checked && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

interface SwitchProps {
  /** Read by screen readers; not displayed. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Switch({
  label,
  checked,
  onChange,
}: SwitchProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <SwitchIndicator checked={checked} />
    </Touchable>
  );
}
