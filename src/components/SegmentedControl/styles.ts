import { createThemedStyles, radii, sizes, spacing } from '@/theme';

export const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  plainTrack: {
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  headerTrack: { borderRadius: 18, backgroundColor: colors.inverseOverlay },
  indicator: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
  },
  plainIndicator: {
    borderRadius: radii.small,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.control,
  },
  headerIndicator: {
    borderRadius: radii.control,
    backgroundColor: colors.onInverse,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  plainSegment: { flex: 1, minHeight: sizes.touchTarget },
  // Header segments grow from their label width, so that long Italian labels fit at 360 points.
  headerSegment: { flexGrow: 1, flexShrink: 1, minWidth: 72, minHeight: 64 },
}));
