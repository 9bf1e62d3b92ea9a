import {
  assertValidRentalSearch,
  hasAvailableUnit,
  type RentalAvailability,
  type RentalSearch,
} from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { listDocuments } from '../core/database';
import { readRentalBranches } from './readRentalBranches';

export async function searchRentals(
  { clock, database }: ServerContext,
  search: RentalSearch,
): Promise<RentalAvailability> {
  const nowMs = clock.getNowMs();
  const [branches, inventories, vehicles, extras] = await Promise.all([
    readRentalBranches(database, search),
    listDocuments(
      database
        .getCollection('inventory')
        .where('branchId', '==', search.pickupBranchId),
    ),
    listDocuments(database.getCollection('vehicles')),
    listDocuments(database.getCollection('extras')),
  ]);
  assertValidRentalSearch(search, branches, nowMs);

  const availableVehicleIds = new Set(
    inventories
      .filter(inventory => hasAvailableUnit(inventory, search, nowMs))
      .map(inventory => inventory.vehicleId),
  );
  return {
    vehicles: vehicles.filter(vehicle => availableVehicleIds.has(vehicle.id)),
    extras,
  };
}
