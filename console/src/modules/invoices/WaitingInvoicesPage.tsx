import type { Invoice } from '@corsia/domain';
import { CircleCheck } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { type Column, DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { PageBody } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { ListContent } from '../../components/QueryContent';
import { useLiveList } from '../../hooks/useLiveList';
import { BillingDetailsDialog } from './BillingDetailsDialog';
import { InvoicesHeader } from './InvoicesHeader';
import { WAITING_INVOICES_QUERY } from './queries';
import { useInvoiceColumns } from './useInvoiceColumns';

export function WaitingInvoicesPage(): ReactElement {
  const { t } = useTranslation();
  const list = useLiveList(WAITING_INVOICES_QUERY);
  const [selectedInvoice, setSelectedInvoice] = useState<Invoice | null>(null);
  const columns: Column<Invoice>[] = [
    ...useInvoiceColumns(),
    {
      header: t('common.action'),
      width: 140,
      isEndAligned: true,
      renderCell: invoice => (
        <Button onClick={() => setSelectedInvoice(invoice)}>
          {t('invoices.details.label')}
        </Button>
      ),
    },
  ];

  return (
    <>
      <InvoicesHeader />
      <PageBody>
        <Panel title={t('invoices.waiting.heading')}>
          <ListContent
            list={list}
            empty={
              <EmptyState
                icon={CircleCheck}
                title={t('invoices.waiting.empty.title')}
                description={t('invoices.waiting.empty.description')}
              />
            }
          >
            {invoices => (
              <DataTable
                label={t('invoices.waiting.heading')}
                columns={columns}
                rows={invoices}
              />
            )}
          </ListContent>
        </Panel>
      </PageBody>
      {selectedInvoice && (
        <BillingDetailsDialog
          invoice={selectedInvoice}
          onClose={() => setSelectedInvoice(null)}
        />
      )}
    </>
  );
}
