import type { InvoiceDetails } from '@corsia/domain';

import type { CustomerContext } from '../../core/context';
import { issueInvoices } from './issueInvoices';
import { requeueInvoices } from './requeueInvoices';

/** The job issues the rest, so that the reply arrives before the app's timeout. */
const MAX_IMMEDIATE_INVOICE_COUNT = 5;

export async function saveInvoiceDetails(
  context: CustomerContext,
  details: InvoiceDetails,
): Promise<InvoiceDetails> {
  const { database, user } = context;
  const invoices = await database.runTransaction(async transaction => {
    const query = database
      .getCollection('invoices')
      .where('userId', '==', user.id);
    const requeuedInvoices = await requeueInvoices(database, transaction, {
      query,
      buyer: details,
    });
    transaction.update(database.getReference('users', user.id), {
      invoiceDetails: details,
    });
    return requeuedInvoices;
  });

  await issueInvoices(context, invoices.slice(0, MAX_IMMEDIATE_INVOICE_COUNT));
  return details;
}
