import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

/** Returns a function that turns 1240 into `1,240 points`. */
export function usePointsLabel(): (points: number) => string {
  const { t } = useTranslation('club');
  const { formatInteger } = useFormatters();
  return points =>
    t('points', { count: points, points: formatInteger(points) });
}
