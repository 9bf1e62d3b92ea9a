import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@corsia/domain';
import { useTranslation } from 'react-i18next';

import { useNow } from './useNow';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

/** `updated 12 min ago`, kept current. */
export function useDataAge(updatedAt: number): string {
  const { t } = useTranslation('offline');
  const ageMs = useNow(REFRESH_INTERVAL_MS) - updatedAt;

  if (ageMs >= DAY_MS) {
    return t('age.days', { count: Math.floor(ageMs / DAY_MS) });
  }
  if (ageMs >= HOUR_MS) {
    return t('age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  }
  return ageMs >= MINUTE_MS
    ? t('age.minutes', { minuteCount: Math.floor(ageMs / MINUTE_MS) })
    : t('age.justNow');
}
