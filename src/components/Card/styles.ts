import { createThemedStyles, radii, spacing } from '@/theme';

export const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { overflow: 'hidden', borderRadius: radii.card },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inverse: { backgroundColor: colors.surfaceInverse },
  elevated: { backgroundColor: colors.surface, boxShadow: shadows.card },
  padded: { gap: spacing.sm, padding: spacing.lg },
  // The ring thickens the border without shifting the content.
  selected: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  disabled: { opacity: 0.45 },
}));
