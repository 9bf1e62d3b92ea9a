import {
  createThemedStyles,
  fontFamilies,
  radii,
  sizes,
  spacing,
} from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.error,
    boxShadow: `0 0 0 1px ${colors.error}`,
  },
  readOnly: {
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  // No `lineHeight`: iOS misaligns the text of a single-line input that sets one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
}));
