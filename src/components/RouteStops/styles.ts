import { createThemedStyles, radii, spacing } from '@/theme';

const MARKER_SIZE = 12;

export const useStyles = createThemedStyles(({ colors }) => ({
  stop: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: 5 },
  originMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  destinationMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: 3,
    backgroundColor: colors.text,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: { flex: 1 },
  originTexts: { paddingBottom: spacing.md },
}));
