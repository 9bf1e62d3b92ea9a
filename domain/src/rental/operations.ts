import { defineOperation } from '../api/defineOperation';
import type { Extra, Vehicle } from '../catalogue';
import { rentalSearchSchema } from './search';

/** Current rates of the available vehicles and of the extras, from which the app computes each total. */
export interface RentalAvailability {
  vehicles: Vehicle[];
  extras: Extra[];
}

export const rentalOperations = {
  searchRentals: defineOperation(
    'public',
    rentalSearchSchema,
  ).withResult<RentalAvailability>(),
};

export const RENTAL_ERROR_CODES = {
  customer: [
    'branch_closed',
    'pickup_too_far',
    'pickup_too_soon',
    'rental_too_long',
    'return_before_pickup',
  ],
  agent: [],
} as const;
