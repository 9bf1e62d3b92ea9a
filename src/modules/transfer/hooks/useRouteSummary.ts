import type { RouteEstimate } from '@corsia/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

const MINUTES_PER_HOUR = 60;

/** `157 km · about 1 h 55 min` */
export function useRouteSummary({
  distanceKm,
  durationMin,
}: RouteEstimate): string {
  const { t } = useTranslation('transfer');
  const { formatInteger } = useFormatters();
  const hourCount = Math.floor(durationMin / MINUTES_PER_HOUR);
  const minuteCount = durationMin % MINUTES_PER_HOUR;
  const duration = [
    hourCount > 0 && t('hours', { hourCount }),
    minuteCount > 0 && t('minutes', { minuteCount }),
  ]
    .filter(Boolean)
    .join(' ');

  return t('routeSummary', { distance: formatInteger(distanceKm), duration });
}
