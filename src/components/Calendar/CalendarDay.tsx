import { formatRomeTime } from '@corsia/domain';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { useActiveLanguage } from '@/hooks/useActiveLanguage';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme';

import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { CalendarContext } from './calendarContext';
import { parseCalendarDate } from './parseCalendarDate';
import { useStyles } from './styles';

export function CalendarDay({
  date: day,
}: {
  date?: DateData;
}): ReactElement | null {
  const styles = useStyles();
  const language = useActiveLanguage();
  const calendar = useContext(CalendarContext);

  if (!calendar || !day) {
    return null;
  }

  const date = day.dateString;
  const {
    startDate = '',
    endDate = startDate,
    minDate,
    maxDate,
    onSelectDate,
  } = calendar;
  const isDisabled =
    date < minDate || (maxDate !== undefined && date > maxDate);
  const isEndpoint = date === startDate || date === endDate;
  const isInRange = date >= startDate && date <= endDate;
  const unselectedColor = isDisabled ? 'textDisabled' : 'text';

  return (
    <Touchable
      role="checkbox"
      aria-label={formatRomeTime(
        parseCalendarDate(date),
        'dddd D MMMM YYYY',
        language,
      )}
      aria-checked={isEndpoint || isInRange}
      disabled={isDisabled}
      onPress={() => onSelectDate(date)}
      style={styles.day}
    >
      {isInRange && (
        <View
          style={[
            styles.rangeBand,
            date === startDate && styles.rangeStart,
            date === endDate && styles.rangeEnd,
          ]}
        />
      )}
      <View style={[styles.dayCircle, isEndpoint && styles.endpointCircle]}>
        <Text
          variant={isEndpoint ? 'bodyStrong' : 'bodyMedium'}
          color={isEndpoint ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {day.day}
        </Text>
      </View>
    </Touchable>
  );
}
