import { getTier, type PointsEntry, type User } from '@corsia/domain';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { Database } from '../core/database';

export interface PointsChange extends Omit<PointsEntry, 'id' | 'userId'> {
  /** True for points that are earned or reversed, which decide the tier. Spending leaves the tier alone. */
  affectsTier: boolean;
}

/** A transaction or a batch. */
interface EntryWriter {
  create: (
    reference: DocumentReference<PointsEntry>,
    entry: PointsEntry,
  ) => unknown;
}

/**
 * Adds the entry to `writer`, and returns the fields of `user` that must be written in the same
 * commit, so that the balance always equals the sum of the entries.
 */
export function addPointsEntry(
  database: Database,
  writer: EntryWriter,
  user: User,
  { affectsTier, ...entry }: PointsChange,
): Pick<User, 'pointsBalance' | 'lifetimePoints' | 'tier'> {
  const entryReference = database.getCollection('pointsEntries').doc();
  writer.create(entryReference, {
    ...entry,
    id: entryReference.id,
    userId: user.id,
  });

  const lifetimePoints = user.lifetimePoints + (affectsTier ? entry.delta : 0);
  return {
    pointsBalance: user.pointsBalance + entry.delta,
    lifetimePoints,
    tier: getTier(lifetimePoints),
  };
}
