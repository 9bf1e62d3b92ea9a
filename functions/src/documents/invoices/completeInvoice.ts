import { ApiError, type Invoice, type ParsedInput } from '@corsia/domain';

import type { AgentContext } from '../../core/context';
import { requireData } from '../../core/database';
import { issueInvoices } from './issueInvoices';
import { requeueInvoices } from './requeueInvoices';

export async function completeInvoice(
  context: AgentContext,
  { invoiceId, details }: ParsedInput<'completeInvoice'>,
): Promise<Invoice> {
  const { database } = context;
  const reference = database.getReference('invoices', invoiceId);

  const invoices = await database.runTransaction(async transaction => {
    const { bookingId, buyer } = requireData(await transaction.get(reference));
    if (buyer) {
      throw new ApiError(
        'invoice_already_completed',
        `invoice ${invoiceId} already has a buyer`,
      );
    }
    const query = database
      .getCollection('invoices')
      .where('bookingId', '==', bookingId);
    return requeueInvoices(database, transaction, { query, buyer: details });
  });

  await issueInvoices(context, invoices);
  return requireData(await reference.get());
}
