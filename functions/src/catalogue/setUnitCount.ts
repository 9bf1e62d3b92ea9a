import {
  ApiError,
  countRequiredUnits,
  getInventoryId,
  type ParsedInput,
} from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { requireData } from '../core/database';

export async function setUnitCount(
  { clock, database }: ServerContext,
  {
    branchId,
    vehicleId,
    unitCount,
    expectedUnitCount,
  }: ParsedInput<'setUnitCount'>,
): Promise<null> {
  const id = getInventoryId(branchId, vehicleId);
  const reference = database.getReference('inventory', id);

  await database.runTransaction(async transaction => {
    requireData(
      await transaction.get(database.getReference('branches', branchId)),
    );
    requireData(
      await transaction.get(database.getReference('vehicles', vehicleId)),
    );
    const inventory = (await transaction.get(reference)).data() ?? {
      id,
      branchId,
      vehicleId,
      unitCount: 0,
      reservations: [],
    };

    if (inventory.unitCount !== expectedUnitCount) {
      throw new ApiError(
        'unit_count_changed',
        `expectedUnitCount must be ${inventory.unitCount}, received ${expectedUnitCount}`,
        { unitCount: inventory.unitCount },
      );
    }
    const requiredCount = countRequiredUnits(inventory, clock.getNowMs());
    // An overdue return can already leave the branch short, and then any increase is welcome.
    if (unitCount < inventory.unitCount && unitCount < requiredCount) {
      throw new ApiError(
        'units_reserved',
        `unitCount must be at least ${requiredCount}, received ${unitCount}`,
        { requiredCount },
      );
    }
    transaction.set(reference, { ...inventory, unitCount });
  });
  return null;
}
