import { createThemedStyles, radii, sizes } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  plain: { backgroundColor: 'transparent' },
  primary: { backgroundColor: colors.primary },
  tonal: {
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  onHeader: { backgroundColor: colors.inverseOverlay },
  disabled: { opacity: 0.4 },
}));
