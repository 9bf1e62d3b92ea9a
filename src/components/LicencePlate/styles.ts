import { createThemedStyles, fontFamilies } from '@/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  plate: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.plateBackground,
  },
  band: { width: 9, backgroundColor: colors.plateBand },
  number: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    fontFamily: fontFamilies.bold,
    fontSize: 14,
    letterSpacing: 0.6,
  },
}));
