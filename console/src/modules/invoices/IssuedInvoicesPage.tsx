import {
  addRomeCalendarUnits,
  formatRomeTime,
  MONTH_PATTERN,
  parseRomeMonth,
} from '@corsia/domain';
import { ChevronLeft, ChevronRight, ReceiptText } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { IconButton } from '../../components/Button';
import { DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { PageBody } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { ListContent } from '../../components/QueryContent';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveList } from '../../hooks/useLiveList';
import { useNow } from '../../hooks/useNow';
import { useUrlState } from '../../hooks/useUrlState';
import { InvoicesHeader } from './InvoicesHeader';
import { createMonthQuery } from './queries';
import { useInvoiceColumns } from './useInvoiceColumns';

const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/);

export function IssuedInvoicesPage(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const columns = useInvoiceColumns();
  const currentMonth = formatRomeTime(useNow(), MONTH_PATTERN);
  const [month, setMonth] = useUrlState('month', monthSchema, currentMonth);
  const monthStartMs = parseRomeMonth(month);
  const list = useLiveList(createMonthQuery(monthStartMs));
  const title = t('invoices.issued.inMonth', { month: formatMonth(month) });

  function moveMonth(monthCount: number): void {
    setMonth(
      formatRomeTime(
        addRomeCalendarUnits(monthStartMs, monthCount, 'month'),
        MONTH_PATTERN,
      ),
    );
  }

  return (
    <>
      <InvoicesHeader />
      <PageBody>
        <Panel
          title={title}
          accessory={
            <span className="inline-group">
              <IconButton
                icon={ChevronLeft}
                label={t('invoices.issued.previousMonth')}
                onClick={() => moveMonth(-1)}
              />
              <IconButton
                icon={ChevronRight}
                label={t('invoices.issued.nextMonth')}
                disabled={month >= currentMonth}
                onClick={() => moveMonth(1)}
              />
            </span>
          }
        >
          <ListContent
            list={list}
            empty={
              <EmptyState
                icon={ReceiptText}
                title={t('invoices.issued.empty.title')}
                description={t('invoices.issued.empty.description')}
              />
            }
          >
            {invoices => (
              <DataTable label={title} columns={columns} rows={invoices} />
            )}
          </ListContent>
        </Panel>
      </PageBody>
    </>
  );
}
