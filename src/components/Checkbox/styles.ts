import { createThemedStyles, sizes, spacing } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
