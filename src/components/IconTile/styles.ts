import { createThemedStyles } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: 40,
    height: 40,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
}));
