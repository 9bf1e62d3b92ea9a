import { createThemedStyles, radii, spacing } from '@/theme';

const OVERSCROLL_HEIGHT = 600;

export const useStyles = createThemedStyles(({ colors }) => ({
  // Visible only while an iOS scroll view bounces past its top.
  overscrollFill: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.headerGradientStart,
  },
  background: {
    overflow: 'hidden',
    backgroundColor: colors.headerGradientStart,
  },
  rounded: {
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  contentAbovePanel: { paddingBottom: radii.sheet + spacing.lg },
}));
