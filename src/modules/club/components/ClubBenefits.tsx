import { getPointsValueCents } from '@corsia/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

const EXAMPLE_POINTS = 100;

/** `children` are further rows. */
export function ClubBenefits({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('club');
  const { formatPrice } = useFormatters();

  return (
    <Section title={t('benefits.title')}>
      <ListGroup>
        <ListRow
          icon="car-sport-outline"
          iconVariant="tile"
          title={t('benefits.earn.title')}
          subtitle={t('benefits.earn.subtitle')}
        />
        <ListRow
          icon="wallet-outline"
          iconVariant="tile"
          title={t('benefits.spend.title', {
            points: EXAMPLE_POINTS,
            price: formatPrice(getPointsValueCents(EXAMPLE_POINTS)),
          })}
          subtitle={t('benefits.spend.subtitle')}
        />
        {children}
      </ListGroup>
    </Section>
  );
}
