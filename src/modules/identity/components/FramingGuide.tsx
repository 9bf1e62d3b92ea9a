import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

/** The proportions of an ISO/IEC 7810 ID-1 card, such as an identity card or a driving licence. */
const CARD_ASPECT_RATIO = 85.6 / 54;
const FACE_ASPECT_RATIO = 3 / 4;

export function FramingGuide({
  shape,
}: {
  shape: 'card' | 'face';
}): ReactElement {
  const styles = useStyles();

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.frame, styles[shape]]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // The shadow's spread dims everything outside the frame.
  frame: {
    borderWidth: 3,
    borderColor: colors.onInverse,
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  card: {
    width: '88%',
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: radii.card,
  },
  face: { height: '68%', aspectRatio: FACE_ASPECT_RATIO, borderRadius: '50%' },
}));
