import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components';
import type { MapInsets } from '@/device/map';
import { radii, sizes, spacing } from '@/theme';

/** The parts of a map that `MapControls` and a `Panel` below it cover. */
export function useMapInsets(): MapInsets {
  return {
    top: useSafeAreaInsets().top + spacing.sm + sizes.touchTarget,
    bottom: radii.sheet,
  };
}

/** Floats the back button, and `children` opposite it, over a map that starts under the status bar. */
export function MapControls({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.row, { top: insets.top + spacing.sm }]}>
      <BackButton />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
