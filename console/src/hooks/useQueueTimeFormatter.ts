import { countRomeCalendarDays } from '@corsia/domain';

import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

/** Formats an instant of today as its time, and any other as its date. */
export function useQueueTimeFormatter(): (epochMs: number) => string {
  const { formatDate, formatTime } = useFormatters();
  const nowMs = useNow();
  return epochMs =>
    countRomeCalendarDays(epochMs, nowMs) === 0
      ? formatTime(epochMs)
      : formatDate(epochMs);
}
