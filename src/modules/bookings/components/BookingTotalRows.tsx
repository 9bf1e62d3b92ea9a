import {
  type Booking,
  getPayableCents,
  getPointsValueCents,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { PriceLineRows } from '@/modules/rental/components/PriceLineRows';

interface BookingTotalRowsProps {
  price: Pick<
    Booking,
    'priceLines' | 'totalCents' | 'discountCents' | 'pointsRedeemed'
  >;
}

/** The price lines, the discounts and the amount payable, for a booking or a checkout. */
export function BookingTotalRows({
  price,
}: BookingTotalRowsProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatAmount } = useFormatters();
  const pointsCents = getPointsValueCents(price.pointsRedeemed);
  const codeCents = price.discountCents - pointsCents;

  return (
    <>
      <PriceLineRows lines={price.priceLines} />
      {codeCents > 0 && (
        <AmountRow
          variant="discount"
          label={t('price.code')}
          value={formatAmount(-codeCents)}
        />
      )}
      {pointsCents > 0 && (
        <AmountRow
          variant="discount"
          label={t('price.points')}
          value={formatAmount(-pointsCents)}
        />
      )}
      <AmountRow
        variant="total"
        label={t('price.total')}
        value={formatAmount(getPayableCents(price))}
      />
    </>
  );
}
