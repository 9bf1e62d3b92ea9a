import { getTier, type PointsEntry, type User } from '@corsia/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../core/database';

export interface PointsChange extends Omit<PointsEntry, 'id' | 'userId'> {
  /** True for points that are earned or reversed, which decide the tier. Spending leaves the tier alone. */
  affectsTier: boolean;
}

/**
 * The only writer of a balance, so that it always equals the sum of the entries. `user` must have
 * been read in `transaction`.
 */
export function addPoints(
  database: Database,
  transaction: Transaction,
  user: User,
  { affectsTier, ...entry }: PointsChange,
): void {
  const entryReference = database.getCollection('pointsEntries').doc();
  transaction.create(entryReference, {
    ...entry,
    id: entryReference.id,
    userId: user.id,
  });

  const lifetimePoints = user.lifetimePoints + (affectsTier ? entry.delta : 0);
  transaction.update(database.getReference('users', user.id), {
    pointsBalance: user.pointsBalance + entry.delta,
    lifetimePoints,
    tier: getTier(lifetimePoints),
  });
}
