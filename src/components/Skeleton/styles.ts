import { createThemedStyles, spacing } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  block: { backgroundColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
