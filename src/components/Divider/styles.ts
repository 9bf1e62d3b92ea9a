import { createThemedStyles } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  horizontal: { height: 1, backgroundColor: colors.border },
  vertical: { width: 1, backgroundColor: colors.border },
}));
