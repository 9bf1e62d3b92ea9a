import { getPointsValueCents } from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListGroup, ListRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useAvailableVouchers } from '@/modules/club/hooks/useAvailableVouchers';

import type { CheckoutDiscounts } from '../hooks/useCheckoutDiscounts';
import { DiscountCodeSheet } from './DiscountCodeSheet';

export function DiscountOptions({
  discounts,
}: {
  discounts: CheckoutDiscounts;
}): ReactElement {
  const { t } = useTranslation('checkout');
  const { formatInteger, formatPrice } = useFormatters();
  const voucherCount = useAvailableVouchers().data?.length ?? 0;
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const { appliedCode, redeemablePoints, shouldRedeemPoints } = discounts;

  return (
    <>
      <ListGroup>
        {redeemablePoints > 0 && (
          <ListRow
            icon="ribbon-outline"
            title={t('points.use', {
              count: redeemablePoints,
              points: formatInteger(redeemablePoints),
            })}
            subtitle={t('saves', {
              price: formatPrice(getPointsValueCents(redeemablePoints)),
            })}
            accessory="switch"
            checked={shouldRedeemPoints}
            onPress={() => discounts.setShouldRedeemPoints(!shouldRedeemPoints)}
          />
        )}
        {appliedCode ? (
          <ListRow
            icon="pricetag"
            title={appliedCode.code}
            subtitle={t('saves', {
              price: formatPrice(discounts.amounts.codeCents),
            })}
            trailing={
              <IconButton
                variant="plain"
                icon="close"
                label={t('code.remove')}
                onPress={() => discounts.setAppliedCode(null)}
              />
            }
          />
        ) : (
          <ListRow
            icon="pricetag-outline"
            title={t('code.add')}
            subtitle={
              voucherCount > 0
                ? t('code.vouchersAvailable', { count: voucherCount })
                : undefined
            }
            onPress={() => setIsEnteringCode(true)}
          />
        )}
      </ListGroup>
      <DiscountCodeSheet
        isVisible={isEnteringCode}
        onApply={discounts.setAppliedCode}
        onClose={() => setIsEnteringCode(false)}
      />
    </>
  );
}
