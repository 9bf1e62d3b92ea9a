import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { type Changes, encodeChanges } from '../core/database';

/** Firestore requires a transaction's reads to precede its writes, so a step that does both returns its writes. */
export type PendingWrite = () => void;

/** Returns no write for a document that has been deleted. */
export async function prepareUpdate<Model>(
  transaction: Transaction,
  reference: DocumentReference<Model>,
  getChanges: (model: Model) => Changes<Model>,
): Promise<PendingWrite[]> {
  const model = (await transaction.get(reference)).data();
  return model === undefined
    ? []
    : [() => transaction.update(reference, encodeChanges(getChanges(model)))];
}
