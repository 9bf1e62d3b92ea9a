import { createThemedStyles, radii } from '@/theme';

export const THUMB_TRAVEL = 20;
const THUMB_SIZE = 26;
const TRACK_PADDING = 2;

export const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.switchTrack,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.onInverse,
    boxShadow: shadows.control,
  },
}));
