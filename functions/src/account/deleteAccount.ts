import { type AccountDeletion, ApiError } from '@corsia/domain';
import { logger } from 'firebase-functions/logger';

import type { CustomerContext } from '../core/context';
import { requireData } from '../core/database';
import { redactError } from '../core/redactError';
import { advanceDeletion } from './deletion/advanceDeletion';
import { findDeletionBlocker } from './deletion/findDeletionBlocker';

/** One transaction ends the customer's access and records the rest of the work, which a job can finish. */
export async function deleteAccount(context: CustomerContext): Promise<null> {
  const { clock, database } = context;
  const userReference = database.getReference('users', context.user.id);

  const deletion = await database.runTransaction(async transaction => {
    const { id, invoiceDetails, providerCustomerId } = requireData(
      await transaction.get(userReference),
    );
    // The user's lock excludes a checkout. Locking the bookings too would deadlock with their listeners.
    const blocker = await findDeletionBlocker(database, id);
    if (blocker) {
      const { code, ...details } = blocker;
      throw new ApiError(
        code,
        `booking ${blocker.bookingId} blocks the deletion of user ${id}`,
        details,
      );
    }
    const newDeletion: AccountDeletion = {
      id,
      stage: 'erasing',
      providerCustomerId,
      invoiceDetails,
      dueAt: clock.getNowMs(),
    };
    transaction.create(
      database.getReference('accountDeletions', id),
      newDeletion,
    );
    transaction.delete(userReference);
    return newDeletion;
  });

  await advanceDeletion(context, deletion).catch((error: unknown) => {
    logger.error('account deletion was interrupted', {
      userId: deletion.id,
      ...redactError(error),
    });
  });
  return null;
}
