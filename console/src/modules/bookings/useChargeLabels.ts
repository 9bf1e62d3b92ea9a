import type { ChargeItem } from '@corsia/domain';
import { useTranslation } from 'react-i18next';

import type { AmountLine } from '../../components/AmountList';

interface ChargeLabels {
  /** `Extra km, Fuel`. */
  joinReasons: (items: ChargeItem[]) => string;
  listChargeLines: (items: ChargeItem[]) => AmountLine[];
}

export function useChargeLabels(): ChargeLabels {
  const { t } = useTranslation();
  const getLabel = ({ reason }: ChargeItem): string =>
    t(`bookings.chargeReasons.${reason}`);
  return {
    joinReasons: items => items.map(getLabel).join(', '),
    listChargeLines: items =>
      items.map(item => ({
        label: getLabel(item),
        amountCents: item.amountCents,
      })),
  };
}
