import {
  ApiError,
  type Branch,
  isWithinOpenHours,
  type RentalBooking,
} from '@corsia/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import type { Database } from '../core/database';
import { listOpenRentals } from './listOpenRentals';

async function findRentalOutsideHours(
  database: Database,
  transaction: Transaction,
  { id, openHours }: Branch,
): Promise<RentalBooking | undefined> {
  const pickups = await listOpenRentals(
    database,
    transaction,
    'pickupBranch.id',
    id,
  );
  const returns = await listOpenRentals(
    database,
    transaction,
    'returnBranch.id',
    id,
  );
  return (
    pickups.find(
      ({ handover, pickupAt }) =>
        !handover && !isWithinOpenHours(openHours, pickupAt),
    ) ?? returns.find(({ returnAt }) => !isWithinOpenHours(openHours, returnAt))
  );
}

export async function saveBranch(
  { database }: ServerContext,
  branch: Branch,
): Promise<null> {
  await database.runTransaction(async transaction => {
    const rental = await findRentalOutsideHours(database, transaction, branch);
    if (rental) {
      throw new ApiError(
        'open_hours_conflict',
        `openHours ${branch.openHours} excludes the pickup or return of booking ${rental.id}`,
        { reference: rental.reference },
      );
    }
    transaction.set(database.getReference('branches', branch.id), branch);
  });
  return null;
}
