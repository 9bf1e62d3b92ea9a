import { createThemedStyles, radii, spacing } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexGrow: 1,
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.gutter,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
