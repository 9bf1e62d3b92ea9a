import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../core/database';

/** Reads and then writes, so it must follow the transaction's other reads. */
export async function deleteInventories(
  database: Database,
  transaction: Transaction,
  field: 'branchId' | 'vehicleId',
  id: string,
): Promise<void> {
  const inventories = await transaction.get(
    database.getCollection('inventory').where(field, '==', id),
  );
  inventories.docs.forEach(inventory => transaction.delete(inventory.ref));
}
