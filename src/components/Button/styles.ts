import { createThemedStyles, radii, sizes, spacing } from '@/theme';

export const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: 14 },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  plain: { backgroundColor: 'transparent' },
  destructive: { backgroundColor: colors.errorContainer },
  floating: {
    paddingHorizontal: spacing.xl,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.inverseOverlay,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.floating,
  },
  disabled: { backgroundColor: colors.surfaceMuted },
  label: { flexShrink: 1 },
}));
