import {
  formatFullName,
  getInvoiceTitle,
  type Invoice,
  splitVat,
} from '@corsia/domain';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { type Column, TwoLineText } from '../../components/DataTable';
import { useFormatters } from '../../hooks/useFormatters';
import { InvoiceDownloads } from './InvoiceDownloads';

export function useInvoiceColumns(): Column<Invoice>[] {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const formatSigned = ({ kind }: Invoice, cents: number): string =>
    formatAmount(kind === 'credit_note' ? -cents : cents);

  return [
    {
      header: t('invoices.columns.document'),
      width: 210,
      renderCell: invoice => (
        <TwoLineText
          primary={
            <strong>
              {t(`invoices.kinds.${getInvoiceTitle(invoice)}`)} {invoice.number}
            </strong>
          }
          secondary={formatDate(invoice.issuedAt ?? invoice.settledAt)}
        />
      ),
    },
    {
      header: t('common.customer.title'),
      renderCell: ({ buyer, customer }) => (
        <TwoLineText
          primary={buyer?.companyName ?? formatFullName(customer)}
          secondary={customer.email}
        />
      ),
    },
    {
      header: t('invoices.columns.booking'),
      width: 104,
      renderCell: ({ bookingId, bookingReference }) => (
        <Link to={`/bookings/${bookingId}`}>{bookingReference}</Link>
      ),
    },
    {
      header: t('invoices.columns.vat'),
      width: 96,
      isEndAligned: true,
      renderCell: invoice => (
        <TwoLineText
          primary={formatSigned(
            invoice,
            splitVat(invoice.totalCents, invoice.vatRatePercent).vatCents,
          )}
          secondary={`${invoice.vatRatePercent}%`}
        />
      ),
    },
    {
      header: t('invoices.columns.total'),
      width: 104,
      isEndAligned: true,
      renderCell: invoice => (
        <strong>{formatSigned(invoice, invoice.totalCents)}</strong>
      ),
    },
    {
      header: t('invoices.columns.files'),
      width: 170,
      isEndAligned: true,
      renderCell: invoice => <InvoiceDownloads invoice={invoice} />,
    },
  ];
}
