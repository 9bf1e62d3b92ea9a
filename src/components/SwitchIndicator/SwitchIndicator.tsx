import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { useTimingValue } from '@/theme';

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
