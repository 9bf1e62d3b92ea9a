import type { Invoice, InvoiceDetails } from '@corsia/domain';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { type Database, listDocuments } from '../../core/database';

/** Gives `buyer` to the invoices of `query` that have none, and resolves to them, oldest first. */
export async function requeueInvoices(
  database: Database,
  transaction: Transaction,
  { query, buyer }: { query: Query<Invoice>; buyer: InvoiceDetails },
): Promise<Invoice[]> {
  const changes = { buyer, status: 'queued' } as const;
  const invoices = await listDocuments(
    query.where('buyer', '==', null),
    transaction,
  );
  for (const { id } of invoices) {
    transaction.update(database.getReference('invoices', id), changes);
  }
  return invoices
    .map(invoice => ({ ...invoice, ...changes }))
    .sort((first, second) => first.settledAt - second.settledAt);
}
