import { createThemedStyles, spacing } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  footer: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
  cell: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
