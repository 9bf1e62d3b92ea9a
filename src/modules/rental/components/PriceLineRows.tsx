import type { PriceLine } from '@corsia/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

export function PriceLineRows({
  lines,
}: {
  lines: readonly PriceLine[];
}): ReactNode {
  const { t } = useTranslation(['rental', 'common']);
  const { formatAmount, formatPrice, getLocalizedText } = useFormatters();

  function getLabel(line: PriceLine): string {
    const days = t('common:days', { count: line.quantity });
    switch (line.kind) {
      case 'rental_days':
        return `${days} × ${formatPrice(line.unitCents)}`;
      case 'extra':
        return `${getLocalizedText(line.name)}, ${days}`;
      case 'one_way_fee':
        return t('priceLines.oneWayFee');
      case 'transfer':
        return t('priceLines.transfer');
    }
  }

  return lines.map((line, index) => (
    <AmountRow
      key={index}
      label={getLabel(line)}
      value={formatAmount(line.amountCents)}
    />
  ));
}
