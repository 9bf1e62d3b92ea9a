import {
  addRomeCalendarUnits,
  countRentalDays,
  DATE_PATTERN,
  formatRomeTime,
  MAX_LEAD_MONTHS,
  MAX_RENTAL_DAYS,
  MINUTE_MS,
  setRomeTimeOfDay,
  validateRentalSearch,
} from '@corsia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  BottomSheet,
  Button,
  Calendar,
  FieldError,
  TimeSlotRow,
} from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import type { RentalPeriod } from '@/store/rentalSearch.slice';

import {
  listOpenSlots,
  listPickupSlots,
  selectPeriodDate,
  type PeriodField,
  type PeriodSelection,
} from '../utils/rentalPeriod';
import type { ResolvedRentalSearch } from '../utils/resolveRentalSearch';

interface RentalPeriodSheetProps {
  resolvedSearch: ResolvedRentalSearch;
  /** The field that the first calendar tap sets. `null` hides the sheet. */
  initialField: PeriodField | null;
  /** Called by Done. Closing the sheet in any other way discards the selection. */
  onChange: (period: RentalPeriod) => void;
  onClose: () => void;
}

export function RentalPeriodSheet({
  resolvedSearch,
  initialField,
  onChange,
  onClose,
}: RentalPeriodSheetProps): ReactElement {
  const { search, pickupBranch, returnBranch } = resolvedSearch;
  const { t } = useTranslation(['rental', 'common']);
  const { formatDay, formatTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const nowMs = useNow(MINUTE_MS);
  const [editedSelection, setEditedSelection] =
    useState<PeriodSelection | null>(null);

  const selection = editedSelection ?? {
    period: { pickupAt: search.pickupAt, returnAt: search.returnAt },
    activeField: initialField ?? 'pickupAt',
  };
  const { period, activeField } = selection;
  const refusals = validateRentalSearch(
    { ...search, ...period },
    resolvedSearch,
    nowMs,
  );
  const refusal = refusals.pickupAt ?? refusals.returnAt;
  const lastPickupAt = addRomeCalendarUnits(nowMs, MAX_LEAD_MONTHS, 'month');
  const lastSelectableAt =
    activeField === 'pickupAt'
      ? lastPickupAt
      : addRomeCalendarUnits(lastPickupAt, MAX_RENTAL_DAYS, 'day');

  function selectTime(field: PeriodField, slot: string): void {
    setEditedSelection({
      activeField,
      period: { ...period, [field]: setRomeTimeOfDay(period[field], slot) },
    });
  }

  function confirmPeriod(): void {
    onChange(period);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={initialField !== null}
      onClose={onClose}
      onHidden={() => setEditedSelection(null)}
      title={t(`period.title.${activeField}`)}
      subtitle={t('common:italyTime')}
      headerRight={
        !refusal && (
          <Badge
            label={t('common:days', {
              count: countRentalDays(period.pickupAt, period.returnAt),
            })}
          />
        )
      }
      padded={false}
      footer={
        <>
          <FieldError
            message={refusal ? getErrorMessage(refusal) : undefined}
          />
          <Button label={t('common:actions.done')} onPress={confirmPeriod} />
        </>
      }
    >
      <Calendar
        startDate={formatRomeTime(period.pickupAt, DATE_PATTERN)}
        endDate={formatRomeTime(period.returnAt, DATE_PATTERN)}
        minDate={formatRomeTime(nowMs, DATE_PATTERN)}
        maxDate={formatRomeTime(lastSelectableAt, DATE_PATTERN)}
        onSelectDate={date =>
          setEditedSelection(selectPeriodDate(selection, date))
        }
      />
      <TimeSlotRow
        label={t('period.pickupTime', { day: formatDay(period.pickupAt) })}
        slots={listPickupSlots(pickupBranch, period.pickupAt, nowMs)}
        value={formatTime(period.pickupAt)}
        onChange={slot => selectTime('pickupAt', slot)}
      />
      <TimeSlotRow
        label={t('period.returnTime', { day: formatDay(period.returnAt) })}
        slots={listOpenSlots(returnBranch, period.returnAt)}
        value={formatTime(period.returnAt)}
        onChange={slot => selectTime('returnAt', slot)}
      />
    </BottomSheet>
  );
}
