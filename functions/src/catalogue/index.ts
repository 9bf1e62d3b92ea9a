import type { catalogueOperations, Collections } from '@corsia/domain';

import type { ServerContext } from '../core/context';
import type { Feature } from '../core/feature';
import { removeBranch } from './removeBranch';
import { removeVehicle } from './removeVehicle';
import { saveBranch } from './saveBranch';
import { setUnitCount } from './setUnitCount';

// Bookings and vouchers keep their own copy of what was sold, so these writes need no check.

function createSaveHandler<Name extends 'vehicles' | 'extras' | 'rewards'>(
  collectionName: Name,
): (context: ServerContext, model: Collections[Name]) => Promise<null> {
  return async ({ database }, model) => {
    await database.getReference(collectionName, model.id).set(model);
    return null;
  };
}

function createRemovalHandler(
  collectionName: 'extras' | 'rewards',
): (context: ServerContext, input: { id: string }) => Promise<null> {
  return async ({ database }, { id }) => {
    await database.getReference(collectionName, id).delete();
    return null;
  };
}

export const catalogueFeature: Feature<typeof catalogueOperations> = {
  handlers: {
    saveBranch,
    saveVehicle: createSaveHandler('vehicles'),
    saveExtra: createSaveHandler('extras'),
    saveReward: createSaveHandler('rewards'),
    removeBranch,
    removeVehicle,
    removeExtra: createRemovalHandler('extras'),
    removeReward: createRemovalHandler('rewards'),
    setUnitCount,
  },
};
