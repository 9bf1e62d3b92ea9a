import {
  countRomeCalendarDays,
  formatAmount,
  formatInteger,
  formatPrice,
  formatRomeTime,
  type LocalizedText,
  SECOND_MS,
  TIME_PATTERN,
} from '@corsia/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveLanguage } from './useActiveLanguage';
import { useServerClock } from './useServerClock';

/** Every date and time is Italy time. */
export interface Formatters {
  /** `€144.00`, for breakdowns. */
  formatAmount: (cents: number) => string;
  /** `€144`, for cards and buttons. */
  formatPrice: (cents: number) => string;
  formatInteger: (value: number) => string;
  /** `Thu 14 Jan` */
  formatDay: (epochMs: number) => string;
  /** `14 Jan` */
  formatShortDate: (epochMs: number) => string;
  /** `14 January 2027` */
  formatLongDate: (epochMs: number) => string;
  /** `January 2027` */
  formatMonth: (epochMs: number) => string;
  /** `10:00` */
  formatTime: (epochMs: number) => string;
  /** `Thu 14 Jan, 10:00` */
  formatDateTime: (epochMs: number) => string;
  /** `Today`, `Tomorrow`, `Yesterday` or `Thu 14 Jan`, with the year when it is not the current one. */
  formatRelativeDay: (epochMs: number) => string;
  /** `Tomorrow, 10:00` */
  formatRelativeDateTime: (epochMs: number) => string;
  /** `14 Jan 10:00 – 17 Jan 10:00` */
  formatPeriod: (startMs: number, endMs: number) => string;
  /** `14:32`, from a duration. */
  formatCountdown: (remainingMs: number) => string;
  getLocalizedText: (text: LocalizedText) => string;
}

const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

function formatCountdown(remainingMs: number): string {
  const secondCount = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function useFormatters(): Formatters {
  const { t } = useTranslation('core');
  const language = useActiveLanguage();
  const clock = useServerClock();

  return useMemo(() => {
    const createDateFormatter =
      (pattern: string) =>
      (epochMs: number): string =>
        formatRomeTime(epochMs, pattern, language);
    const formatTime = createDateFormatter(TIME_PATTERN);
    const formatDay = createDateFormatter('ddd D MMM');
    const formatYear = createDateFormatter('YYYY');
    const formatPeriodBound = createDateFormatter(`D MMM ${TIME_PATTERN}`);

    function formatRelativeDay(epochMs: number): string {
      const nowMs = clock.getNowMs();
      const relativeDayKey = RELATIVE_DAY_KEYS.get(
        countRomeCalendarDays(nowMs, epochMs),
      );
      if (relativeDayKey) {
        return t(relativeDayKey);
      }
      return formatYear(epochMs) === formatYear(nowMs)
        ? formatDay(epochMs)
        : formatRomeTime(epochMs, 'D MMM YYYY', language);
    }

    return {
      formatAmount: cents => formatAmount(cents, language),
      formatPrice: cents => formatPrice(cents, language),
      formatInteger: value => formatInteger(value, language),
      formatDay,
      formatShortDate: createDateFormatter('D MMM'),
      formatLongDate: createDateFormatter('D MMMM YYYY'),
      formatMonth: createDateFormatter('MMMM YYYY'),
      formatTime,
      formatDateTime: epochMs =>
        `${formatDay(epochMs)}, ${formatTime(epochMs)}`,
      formatRelativeDay,
      formatRelativeDateTime: epochMs =>
        `${formatRelativeDay(epochMs)}, ${formatTime(epochMs)}`,
      formatPeriod: (startMs, endMs) =>
        `${formatPeriodBound(startMs)} – ${formatPeriodBound(endMs)}`,
      formatCountdown,
      getLocalizedText: text => text[language],
    };
  }, [clock, language, t]);
}
