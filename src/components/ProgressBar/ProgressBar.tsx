import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './styles';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers; not displayed. */
  label: string;
}

/** A gold bar for inverse cards. */
export function ProgressBar({
  progress,
  label,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}
