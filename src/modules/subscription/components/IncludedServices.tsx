import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section, Text } from '@/components';

const SERVICES = [
  { name: 'insurance', icon: 'shield-checkmark-outline' },
  { name: 'maintenance', icon: 'construct-outline' },
  { name: 'assistance', icon: 'help-buoy-outline' },
  { name: 'taxes', icon: 'receipt-outline' },
] as const;

export function IncludedServices(): ReactElement {
  const { t } = useTranslation('subscription');

  return (
    <Section title={t('included.title')}>
      <ListGroup>
        {SERVICES.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} title={t(`included.${name}`)} />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t('included.note')}
      </Text>
    </Section>
  );
}
