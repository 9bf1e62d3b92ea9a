import { createThemedStyles, radii, sizes, spacing } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inverseOverlay,
    backgroundColor: colors.surfaceInverse,
  },
  message: { flexShrink: 1 },
}));
