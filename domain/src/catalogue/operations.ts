import * as z from 'zod';

import { defineOperation } from '../api/defineOperation';
import { documentIdSchema } from '../text';
import {
  branchSchema,
  extraSchema,
  rewardSchema,
  unitCountSchema,
  vehicleSchema,
} from './schemas';

const removalOperation = defineOperation(
  'agent',
  z.object({ id: documentIdSchema }),
).withResult<null>();

/** A save creates or replaces the document with that `id`, which the console chooses, so repeating it adds nothing. */
export const catalogueOperations = {
  saveBranch: defineOperation('agent', branchSchema).withResult<null>(),
  saveVehicle: defineOperation('agent', vehicleSchema).withResult<null>(),
  saveExtra: defineOperation('agent', extraSchema).withResult<null>(),
  saveReward: defineOperation('agent', rewardSchema).withResult<null>(),
  removeBranch: removalOperation,
  removeVehicle: removalOperation,
  removeExtra: removalOperation,
  removeReward: removalOperation,
  setUnitCount: defineOperation(
    'agent',
    z.object({
      branchId: documentIdSchema,
      vehicleId: documentIdSchema,
      unitCount: unitCountSchema,
      /** The count that the agent saw. A one-way return changes it too. */
      expectedUnitCount: z.int().min(0),
    }),
  ).withResult<null>(),
};

export const CATALOGUE_ERROR_CODES = {
  customer: [],
  agent: [
    'branch_in_use',
    'open_hours_conflict',
    'open_hours_invalid',
    'photo_url_invalid',
    'unit_count_changed',
    'units_reserved',
    'vehicle_in_use',
  ],
} as const;
