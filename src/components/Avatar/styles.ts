import { createThemedStyles, radii } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  tonal: { backgroundColor: colors.primaryContainer },
  primary: { backgroundColor: colors.primary },
}));
