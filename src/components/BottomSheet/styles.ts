import { createThemedStyles, radii, spacing } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    marginTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.md,
  },
  staticContent: { flexGrow: 1, flexShrink: 1 },
  padded: { paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
}));
