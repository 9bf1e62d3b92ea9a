import type { TransferTrip } from '@corsia/domain';
import { useTranslation } from 'react-i18next';

/** `2 passengers · 1 bag` */
export function usePartySummary({
  passengers,
  luggage,
}: Pick<TransferTrip, 'passengers' | 'luggage'>): string {
  const { t } = useTranslation('transfer');
  return `${t('passengers', { count: passengers })} · ${t('bags', { count: luggage })}`;
}
