import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeader, PageTabs } from '../../components/Page';
import { useLiveList } from '../../hooks/useLiveList';
import { WAITING_INVOICES_QUERY } from './queries';

export function InvoicesHeader(): ReactElement {
  const { t } = useTranslation();
  const waitingInvoices = useLiveList(WAITING_INVOICES_QUERY);
  const tabs = [
    { path: '/invoices/issued', label: t('invoices.issued.title') },
    {
      path: '/invoices/waiting',
      label: t('invoices.waiting.title'),
      queue: waitingInvoices,
    },
  ];
  return (
    <PageHeader
      title={t('invoices.title')}
      accessory={<PageTabs label={t('invoices.title')} tabs={tabs} />}
    />
  );
}
