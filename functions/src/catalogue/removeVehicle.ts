import { ApiError, type ParsedInput } from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { deleteInventories } from './deleteInventories';
import { listOpenRentals } from './listOpenRentals';

export async function removeVehicle(
  { database }: ServerContext,
  { id }: ParsedInput<'removeVehicle'>,
): Promise<null> {
  await database.runTransaction(async transaction => {
    const [rental] = await listOpenRentals(
      database,
      transaction,
      'vehicle.id',
      id,
    );
    if (rental) {
      throw new ApiError(
        'vehicle_in_use',
        `vehicle ${id} has the open booking ${rental.id}`,
        { reference: rental.reference },
      );
    }
    await deleteInventories(database, transaction, 'vehicleId', id);
    transaction.delete(database.getReference('vehicles', id));
  });
  return null;
}
