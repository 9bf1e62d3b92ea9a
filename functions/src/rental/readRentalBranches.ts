import type { RentalBranches, RentalSearch } from '@corsia/domain';

import { type Database, requireData } from '../core/database';

export async function readRentalBranches(
  database: Database,
  search: RentalSearch,
): Promise<RentalBranches> {
  const readBranch = async (
    branchId: string,
  ): Promise<RentalBranches['pickupBranch']> =>
    requireData(await database.readDocument('branches', branchId));

  const pickupBranch = readBranch(search.pickupBranchId);
  const returnBranch =
    search.returnBranchId === search.pickupBranchId
      ? pickupBranch
      : readBranch(search.returnBranchId);
  const branches = await Promise.all([pickupBranch, returnBranch]);
  return { pickupBranch: branches[0], returnBranch: branches[1] };
}
