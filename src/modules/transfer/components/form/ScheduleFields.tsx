import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError, FormCell, FormColumns, FormRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import type { Schedule } from '../../hooks/useSchedule';
import { ScheduleSheet } from './ScheduleSheet';

interface ScheduleFieldsProps {
  schedule: Schedule;
  onChange: (scheduledAt: number) => void;
}

export function ScheduleFields({
  schedule,
  onChange,
}: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { formatDay, formatTime } = useFormatters();
  const [sheet, setSheet] = useState({ isVisible: false, showCalendar: true });

  return (
    <View>
      <FormColumns>
        <FormRow
          icon="calendar-outline"
          label={t('schedule.date')}
          value={formatDay(schedule.scheduledAt)}
          showChevron={false}
          onPress={() => setSheet({ isVisible: true, showCalendar: true })}
        />
        <FormRow
          icon="time-outline"
          label={t(
            schedule.isArrival ? 'schedule.landingTime' : 'schedule.pickupTime',
          )}
          value={formatTime(schedule.scheduledAt)}
          showChevron={false}
          onPress={() => setSheet({ isVisible: true, showCalendar: false })}
        />
      </FormColumns>
      {schedule.timeError && (
        <FormCell>
          <FieldError message={schedule.timeError} />
        </FormCell>
      )}
      <ScheduleSheet
        {...sheet}
        schedule={schedule}
        onChange={onChange}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </View>
  );
}
