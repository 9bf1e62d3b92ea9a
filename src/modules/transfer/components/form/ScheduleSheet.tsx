import {
  addRomeCalendarUnits,
  calculatePickupAfterLanding,
  DATE_PATTERN,
  findScheduleRefusal,
  formatRomeTime,
  MAX_LEAD_MONTHS,
  MINUTE_MS,
  parseRomeTime,
  setRomeTimeOfDay,
} from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Banner,
  BottomSheet,
  Button,
  Calendar,
  FieldError,
  Text,
  TimeSlotRow,
} from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import type { Schedule } from '../../hooks/useSchedule';
import { listHours, listMinutes } from '../../utils/schedule';

interface ScheduleSheetProps {
  isVisible: boolean;
  showCalendar: boolean;
  schedule: Schedule;
  /** Called by Done. Closing the sheet in any other way discards the selection. */
  onChange: (scheduledAt: number) => void;
  onClose: () => void;
}

export function ScheduleSheet({
  isVisible,
  showCalendar,
  schedule,
  onChange,
  onClose,
}: ScheduleSheetProps): ReactElement {
  const { isArrival, knownFlight } = schedule;
  const { t } = useTranslation(['transfer', 'common']);
  const { formatTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const nowMs = useNow(MINUTE_MS);
  const [editedAt, setEditedAt] = useState<number | null>(null);

  const selectedAt = editedAt ?? schedule.scheduledAt;
  const hour = formatRomeTime(selectedAt, 'HH');
  const minute = formatRomeTime(selectedAt, 'mm');
  const refusal = findScheduleRefusal(selectedAt, isArrival, nowMs);

  function confirmSelection(): void {
    onChange(selectedAt);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => setEditedAt(null)}
      title={t(isArrival ? 'schedule.landingTitle' : 'schedule.pickupTitle')}
      subtitle={t('common:italyTime')}
      headerRight={<Badge label={formatTime(selectedAt)} />}
      padded={false}
      footer={
        <>
          {knownFlight && (
            <Banner
              icon="airplane-outline"
              message={t('schedule.followsFlight', {
                flightNumber: knownFlight.flightNumber,
              })}
            />
          )}
          {isArrival && !refusal && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('schedule.pickupAfterLanding', {
                time: formatTime(calculatePickupAfterLanding(selectedAt)),
              })}
            </Text>
          )}
          <FieldError
            message={refusal ? getErrorMessage(refusal) : undefined}
          />
          <Button label={t('common:actions.done')} onPress={confirmSelection} />
        </>
      }
    >
      {(showCalendar || knownFlight) && (
        <Calendar
          startDate={formatRomeTime(selectedAt, DATE_PATTERN)}
          minDate={formatRomeTime(nowMs, DATE_PATTERN)}
          maxDate={formatRomeTime(
            addRomeCalendarUnits(nowMs, MAX_LEAD_MONTHS, 'month'),
            DATE_PATTERN,
          )}
          onSelectDate={date =>
            setEditedAt(parseRomeTime(`${date} ${hour}:${minute}`))
          }
        />
      )}
      {!knownFlight && (
        <>
          <TimeSlotRow
            label={t('schedule.hour')}
            slots={listHours(selectedAt, isArrival, nowMs)}
            value={hour}
            onChange={slot =>
              setEditedAt(setRomeTimeOfDay(selectedAt, `${slot}:${minute}`))
            }
          />
          <TimeSlotRow
            label={t('schedule.minutes')}
            slots={listMinutes(selectedAt).map(
              slotMinute => `${hour}:${slotMinute}`,
            )}
            value={`${hour}:${minute}`}
            onChange={slot => setEditedAt(setRomeTimeOfDay(selectedAt, slot))}
          />
        </>
      )}
    </BottomSheet>
  );
}
