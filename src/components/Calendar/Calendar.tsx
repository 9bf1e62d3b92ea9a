import {
  addRomeCalendarUnits,
  DATE_PATTERN,
  formatRomeTime,
  MONTH_PATTERN,
} from '@corsia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MonthGrid from 'react-native-calendars/src/calendar';

import { useActiveLanguage } from '@/hooks/useActiveLanguage';

import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { CalendarContext, type CalendarProps } from './calendarContext';
import { CalendarDay } from './CalendarDay';
import { parseCalendarDate } from './parseCalendarDate';
import { useStyles } from './styles';

const MONDAY_INDEX = 1;
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

export function Calendar(props: CalendarProps): ReactElement {
  const { startDate, minDate, maxDate } = props;
  const { t } = useTranslation('common');
  const styles = useStyles();
  const language = useActiveLanguage();
  const [visibleDayMs, setVisibleDayMs] = useState(() =>
    parseCalendarDate(startDate ?? minDate),
  );
  const visibleMonth = formatRomeTime(visibleDayMs, MONTH_PATTERN);

  function shiftMonth(monthCount: number): void {
    setVisibleDayMs(addRomeCalendarUnits(visibleDayMs, monthCount, 'month'));
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('calendar.previousMonth')}
          disabled={minDate.startsWith(visibleMonth)}
          onPress={() => shiftMonth(-1)}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="headline"
          style={styles.month}
        >
          {formatRomeTime(visibleDayMs, 'MMMM YYYY', language)}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('calendar.nextMonth')}
          disabled={maxDate?.startsWith(visibleMonth)}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <CalendarContext value={props}>
        {/* Remounted per month: on an update the library announces the month in English. */}
        <MonthGrid
          key={visibleMonth}
          current={formatRomeTime(visibleDayMs, DATE_PATTERN)}
          firstDay={MONDAY_INDEX}
          hideExtraDays
          theme={GRID_THEME}
          customHeader={WeekdayInitials}
          dayComponent={CalendarDay}
        />
      </CalendarContext>
    </View>
  );
}

function WeekdayInitials(): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.weekdays}>
      {t('calendar.weekdayInitials')
        .split(' ')
        .map((initial, index) => (
          <Text
            key={index}
            variant="overline"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {initial}
          </Text>
        ))}
    </View>
  );
}
