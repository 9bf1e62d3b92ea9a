import type { rentalOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';
import { searchRentals } from './searchRentals';

export const rentalFeature: Feature<typeof rentalOperations> = {
  handlers: { searchRentals },
};
