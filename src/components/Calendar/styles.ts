import { createThemedStyles, radii, sizes, spacing } from '@/theme';

const DAY_DIAMETER = 40;

export const useStyles = createThemedStyles(({ colors }) => ({
  calendar: { paddingHorizontal: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  month: { textTransform: 'capitalize' },
  weekdays: { flexDirection: 'row', paddingVertical: 6 },
  weekday: { flex: 1 },
  day: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rangeBand: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: DAY_DIAMETER,
    backgroundColor: colors.primaryContainer,
  },
  rangeStart: { left: '50%' },
  rangeEnd: { right: '50%' },
  dayCircle: {
    width: DAY_DIAMETER,
    height: DAY_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  endpointCircle: { backgroundColor: colors.primary },
}));
