import { ApiError, type ParsedInput } from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { deleteInventories } from './deleteInventories';
import { listOpenRentals } from './listOpenRentals';

export async function removeBranch(
  { database }: ServerContext,
  { id }: ParsedInput<'removeBranch'>,
): Promise<null> {
  await database.runTransaction(async transaction => {
    const [rental] = [
      ...(await listOpenRentals(database, transaction, 'pickupBranch.id', id)),
      ...(await listOpenRentals(database, transaction, 'returnBranch.id', id)),
    ];
    if (rental) {
      throw new ApiError(
        'branch_in_use',
        `branch ${id} has the open booking ${rental.id}`,
        { reference: rental.reference },
      );
    }
    await deleteInventories(database, transaction, 'branchId', id);
    transaction.delete(database.getReference('branches', id));
  });
  return null;
}
