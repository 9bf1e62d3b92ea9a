import { createThemedStyles } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
