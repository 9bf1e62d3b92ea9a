import type { Invoice, InvoiceDetails } from '@corsia/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../../core/context';
import { type Database, listDocuments } from '../../core/database';
import type { BookingListener } from '../../core/feature';
import { buildInvoice, getInvoiceId } from './buildInvoice';
import { issueInvoices } from './issueInvoices';

async function readInvoiceDetails(
  database: Database,
  transaction: Transaction,
  userId: string,
): Promise<InvoiceDetails | null> {
  const user = await transaction.get(database.getReference('users', userId));
  const account = user.exists
    ? user
    : await transaction.get(database.getReference('accountDeletions', userId));
  return account.data()?.invoiceDetails ?? null;
}

/** Stores a queued invoice for each settlement that has none, and resolves to all of the booking's invoices. */
function queueInvoices(
  { database, settings }: ServerContext,
  bookingId: string,
): Promise<Invoice[]> {
  const bookingReference = database.getReference('bookings', bookingId);

  return database.runTransaction(async transaction => {
    const booking = (await transaction.get(bookingReference)).data();
    if (!booking) {
      return [];
    }
    const invoiceDetails = await readInvoiceDetails(
      database,
      transaction,
      booking.userId,
    );
    const snapshots = await transaction.getAll(
      ...booking.settlements.map(({ id }) =>
        database.getReference('invoices', getInvoiceId(bookingId, id)),
      ),
    );
    const invoices = snapshots.flatMap(snapshot => snapshot.data() ?? []);
    const findInvoice = (settlementId: string | null): Invoice | undefined =>
      invoices.find(
        ({ id }) =>
          settlementId !== null && id === getInvoiceId(bookingId, settlementId),
      );

    for (const settlement of booking.settlements.filter(
      ({ id }) => !findInvoice(id),
    )) {
      // A credit note goes to the buyer of its invoice, even if the customer's details have changed since.
      const creditedInvoice = findInvoice(settlement.refundedSettlementId);
      const buyer = creditedInvoice ? creditedInvoice.buyer : invoiceDetails;
      const invoice = buildInvoice(booking, settlement, {
        seller: settings.seller,
        buyer,
      });
      transaction.create(
        database.getReference('invoices', invoice.id),
        invoice,
      );
      invoices.push(invoice);
      if (invoice.settlementIndex === 0) {
        transaction.update(bookingReference, { invoiceId: invoice.id });
      }
    }
    return invoices;
  });
}

/** Does at once what `invoiceSettlements` may not have done yet. The `issueQueuedInvoices` job issues them. */
export async function queueCustomerInvoices(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const { database } = context;
  const bookings = await listDocuments(
    database.getCollection('bookings').where('userId', '==', userId),
  );
  const invoices = await listDocuments(
    database.getCollection('invoices').where('userId', '==', userId),
  );
  for (const { id, settlements } of bookings) {
    const bookingInvoices = invoices.filter(
      ({ bookingId }) => bookingId === id,
    );
    if (bookingInvoices.length < settlements.length) {
      await queueInvoices(context, id);
    }
  }
}

export const invoiceSettlements: BookingListener = async (
  context,
  { previous, current },
) => {
  if (current.settlements.length > (previous?.settlements.length ?? 0)) {
    await issueInvoices(context, await queueInvoices(context, current.id));
  }
};
