import { useEffect, useState, type ReactElement } from 'react';
import {
  Animated,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { radii, useReduceMotion } from '@/theme';

import { useStyles } from './styles';

const PULSE_DURATION_MS = 1400;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  height,
  width,
  radius = radii.small,
  style,
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  const shouldReduceMotion = useReduceMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [0.7, 0.3, 0.7],
  });

  useEffect(() => {
    if (shouldReduceMotion) {
      return;
    }
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [phase, shouldReduceMotion]);

  return (
    <Animated.View
      style={[
        styles.block,
        { width, height, borderRadius: radius, opacity },
        style,
      ]}
    />
  );
}
