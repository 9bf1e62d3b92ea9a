import { createThemedStyles, radii } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.inverseOverlay,
  },
  fill: { height: 6, borderRadius: radii.full, backgroundColor: colors.accent },
}));
