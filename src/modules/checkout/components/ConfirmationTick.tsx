import { type ReactElement, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { Icon } from '@/components';
import {
  createThemedStyles,
  MOTION_DURATION_MS,
  radii,
  spacing,
  useReduceMotion,
} from '@/theme';

const DISC_SIZE = 72;

export function ConfirmationTick(): ReactElement {
  const styles = useStyles();
  const shouldReduceMotion = useReduceMotion();
  const [scale] = useState(() => new Animated.Value(0.6));

  useEffect(() => {
    Animated.timing(scale, {
      toValue: 1,
      duration: shouldReduceMotion ? 0 : MOTION_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [shouldReduceMotion, scale]);

  return (
    <Animated.View style={[styles.halo, { transform: [{ scale }] }]}>
      <View style={styles.disc}>
        <Icon name="checkmark" size={38} color="brand" />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  halo: {
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.inverseOverlay,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onInverse,
  },
}));
