import { sumAmounts } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, Card, Divider } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { listTripPriceLines } from '@/modules/checkout/checkoutTrip';
import { PriceLineRows } from '@/modules/rental/components/PriceLineRows';
import type { CheckoutTrip } from '@/store/checkout.slice';

export function RepeatedTripPrice({
  trip,
}: {
  trip: CheckoutTrip;
}): ReactElement {
  const { t } = useTranslation('bookAgain');
  const { formatAmount } = useFormatters();
  const lines = listTripPriceLines(trip);

  return (
    <Card>
      <PriceLineRows lines={lines} />
      <Divider />
      <AmountRow
        variant="total"
        label={t('total')}
        value={formatAmount(sumAmounts(lines))}
      />
    </Card>
  );
}
