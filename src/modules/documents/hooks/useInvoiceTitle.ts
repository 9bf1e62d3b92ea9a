import { getInvoiceTitle, type Invoice } from '@corsia/domain';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives `Invoice 2027/000001`, or `Receipt` for an unnumbered document. */
export function useInvoiceTitle(): (invoice: Invoice) => string {
  const { t } = useTranslation('documents');
  return invoice =>
    [t(`invoice.titles.${getInvoiceTitle(invoice)}`), invoice.number]
      .filter(Boolean)
      .join(' ');
}
