import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme, type ColorName } from '@/theme';

interface GradientProps {
  startColor: ColorName;
  endColor: ColorName;
}

/** Fills its parent with a top-to-bottom gradient. */
export function Gradient({
  startColor,
  endColor,
}: GradientProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors[startColor]} />
            <Stop offset={1} stopColor={colors[endColor]} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
