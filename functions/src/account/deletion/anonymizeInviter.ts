import type { Database } from '../../core/database';

/** No user has this id, so it earns no points, and the invitee still counts as referred. */
const DELETED_USER_ID = 'deleted';

const INVITER_FIELDS = [
  { collectionName: 'users', field: 'referredBy' },
  { collectionName: 'bookings', field: 'discountCode.inviterId' },
] as const;

/** Replaces `userId` in the documents of the customers whom that user invited. */
export async function anonymizeInviter(
  database: Database,
  userId: string,
): Promise<void> {
  for (const { collectionName, field } of INVITER_FIELDS) {
    const { docs } = await database
      .getCollection(collectionName)
      .where(field, '==', userId)
      .select()
      .get();
    await Promise.all(
      docs.map(({ ref }) => ref.update(field, DELETED_USER_ID)),
    );
  }
}
