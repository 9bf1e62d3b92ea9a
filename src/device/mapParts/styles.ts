import { createThemedStyles, radii, sizes, spacing } from '@/theme';

const LABEL_HEIGHT = 26;
const LABEL_GAP = 6;
const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

export const useStyles = createThemedStyles(({ colors, shadows }) => ({
  // Android clips a marker to its bounds, so the padding leaves room for the shadows.
  marker: {
    ...CENTERED,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
  labelledMarker: { paddingBottom: spacing.xs + LABEL_HEIGHT + LABEL_GAP },
  label: {
    ...CENTERED,
    height: LABEL_HEIGHT,
    maxWidth: 180,
    marginBottom: LABEL_GAP,
    paddingHorizontal: 10,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.control,
  },
  origin: {
    width: 20,
    height: 20,
    borderRadius: radii.full,
    borderWidth: 5,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  destination: {
    width: 18,
    height: 18,
    borderRadius: 5,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
  driver: { ...CENTERED, width: 60, height: 60 },
  halo: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    opacity: 0.18,
  },
  disc: { ...CENTERED, borderRadius: radii.full, boxShadow: shadows.control },
  filledDisc: {
    width: 40,
    height: 40,
    borderWidth: 3,
    borderColor: colors.onInverse,
    backgroundColor: colors.primary,
  },
  outlinedDisc: {
    width: 32,
    height: 32,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  // The empty lower half puts the tip of the pin at the centre.
  pin: { height: 76 },
}));
