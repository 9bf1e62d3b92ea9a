import {
  formatInvoiceNumber,
  formatRomeTime,
  type InvoiceDetails,
} from '@corsia/domain';

import type { ServerContext } from '../../core/context';
import { requireData } from '../../core/database';
import { isNumbered, type NumberedInvoice } from './numberedInvoice';

/**
 * The counter and the invoice change in one transaction, so the numbers have no gap and no duplicate.
 * It is a transaction of its own, so that a contended counter delays no payment.
 */
export function assignInvoiceNumber(
  { clock, database }: ServerContext,
  invoiceId: string,
  buyer: InvoiceDetails,
): Promise<NumberedInvoice> {
  const reference = database.getReference('invoices', invoiceId);

  return database.runTransaction(async transaction => {
    const invoice = requireData(await transaction.get(reference));
    if (isNumbered(invoice)) {
      return invoice;
    }

    const issuedAt = clock.getNowMs();
    const year = formatRomeTime(issuedAt, 'YYYY');
    const counter = await transaction.get(
      database.getReference('invoiceCounters', year),
    );
    const sequenceNumber = (counter.data()?.lastSequenceNumber ?? 0) + 1;
    const number = formatInvoiceNumber(year, sequenceNumber);
    const numberedInvoice = {
      ...invoice,
      buyer,
      number,
      issuedAt,
      pdfFileId: null,
    };

    transaction.set(counter.ref, {
      id: year,
      lastSequenceNumber: sequenceNumber,
    });
    transaction.set(reference, numberedInvoice);
    // The invoice replaces its receipt.
    if (invoice.pdfFileId) {
      transaction.delete(database.getReference('files', invoice.pdfFileId));
    }
    return numberedInvoice;
  });
}
