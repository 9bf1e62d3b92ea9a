import { createThemedStyles, radii, spacing } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  artwork: {
    width: 270,
    height: 184,
    justifyContent: 'flex-end',
    marginBottom: spacing.md,
  },
  artworkCircle: {
    position: 'absolute',
    top: 0,
    left: 45,
    width: 180,
    height: 180,
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
  iconCircle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
  message: { maxWidth: 310 },
  action: { minWidth: 190, marginTop: spacing.md },
}));
