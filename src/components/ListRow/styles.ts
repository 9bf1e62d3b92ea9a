import { createThemedStyles, radii, sizes, spacing } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: 0.5 },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
  radio: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  checkedRadio: { borderWidth: 7, borderColor: colors.primary },
}));
