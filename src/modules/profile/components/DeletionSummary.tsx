import { RECORD_RETENTION_YEARS } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components';

const DELETED_ITEMS = [
  { name: 'profile', icon: 'person-outline' },
  { name: 'cards', icon: 'card-outline' },
  { name: 'club', icon: 'ribbon-outline' },
  { name: 'chat', icon: 'chatbubble-ellipses-outline' },
] as const;

const RETAINED_ITEMS = [
  { name: 'invoices', icon: 'receipt-outline' },
  { name: 'trips', icon: 'document-text-outline' },
] as const;

export function DeletionSummary(): ReactElement {
  const { t } = useTranslation('profile');

  return (
    <>
      <Section title={t('deletion.deletedTitle')}>
        <ListGroup>
          {DELETED_ITEMS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              iconColor="error"
              title={t(`deletion.deleted.${name}`)}
            />
          ))}
        </ListGroup>
      </Section>
      <Section
        title={t('deletion.retainedTitle', { years: RECORD_RETENTION_YEARS })}
      >
        <ListGroup>
          {RETAINED_ITEMS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`deletion.retained.${name}.title`)}
              subtitle={t(`deletion.retained.${name}.reason`)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
