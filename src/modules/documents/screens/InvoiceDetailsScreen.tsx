import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UserGate } from '@/modules/auth/components/UserGate';

import { InvoiceDetailsForm } from '../components/InvoiceDetailsForm';

export function InvoiceDetailsScreen(): ReactElement {
  const { t } = useTranslation('documents');

  return (
    <UserGate title={t('details.title')}>
      {user => <InvoiceDetailsForm user={user} />}
    </UserGate>
  );
}
