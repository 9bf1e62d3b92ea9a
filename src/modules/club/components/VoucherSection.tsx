import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, ListGroup, ListRow, Section } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import { useAvailableVouchers } from '../hooks/useAvailableVouchers';

/** Most customers hold no voucher, so the section has no skeleton and no empty state. */
export function VoucherSection(): ReactElement | null {
  const { t } = useTranslation('club');
  const { formatPrice } = useFormatters();
  const { data: vouchers, error, refetch } = useAvailableVouchers();

  if (!vouchers && error) {
    return (
      <Section title={t('vouchers.title')}>
        <ErrorState error={error} onRetry={refetch} />
      </Section>
    );
  }
  if (!vouchers?.length) {
    return null;
  }
  return (
    <Section title={t('vouchers.title')}>
      <ListGroup>
        {vouchers.map(({ id, valueCents }) => (
          <ListRow
            key={id}
            icon="ticket-outline"
            iconVariant="tile"
            title={t('vouchers.value', { price: formatPrice(valueCents) })}
            subtitle={t('vouchers.hint')}
            badge={{ label: id, tone: 'success' }}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
