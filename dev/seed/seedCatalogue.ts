import { getInventoryId, type Inventory } from '@corsia/domain';
import type { Database } from '../../functions/src/core/database';
import { BRANCHES } from './catalogue/branches';
import { EXTRAS } from './catalogue/extras';
import { REWARDS } from './catalogue/rewards';
import { VEHICLES } from './catalogue/vehicles';

function buildInventories(unitCount: number): Inventory[] {
  return BRANCHES.flatMap(branch =>
    VEHICLES.map(vehicle => ({
      id: getInventoryId(branch.id, vehicle.id),
      branchId: branch.id,
      vehicleId: vehicle.id,
      unitCount,
      reservations: [],
    })),
  );
}

/** Each branch gets `unitCount` units of each vehicle. */
export async function seedCatalogue(
  { firestore, getReference }: Database,
  unitCount: number,
): Promise<void> {
  const batch = firestore.batch();
  BRANCHES.forEach(branch =>
    batch.set(getReference('branches', branch.id), branch),
  );
  VEHICLES.forEach(vehicle =>
    batch.set(getReference('vehicles', vehicle.id), vehicle),
  );
  EXTRAS.forEach(extra => batch.set(getReference('extras', extra.id), extra));
  REWARDS.forEach(reward =>
    batch.set(getReference('rewards', reward.id), reward),
  );
  buildInventories(unitCount).forEach(inventory =>
    batch.set(getReference('inventory', inventory.id), inventory),
  );
  await batch.commit();
}
