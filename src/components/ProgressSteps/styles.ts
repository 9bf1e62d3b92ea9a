import { createThemedStyles, radii, spacing } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  step: { flexGrow: 1, flexShrink: 1, gap: 6 },
  bar: {
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  reachedBar: { backgroundColor: colors.primary },
}));
