import { VEHICLE_CATEGORIES, type Vehicle } from '@corsia/domain';

/** Returns the vehicle with the lowest daily rate of each category, in category order. */
export function listCheapestVehicles(vehicles: readonly Vehicle[]): Vehicle[] {
  const vehiclesByRate = [...vehicles].sort(
    (first, second) => first.dailyRateCents - second.dailyRateCents,
  );
  return VEHICLE_CATEGORIES.flatMap(
    category =>
      vehiclesByRate.find(vehicle => vehicle.category === category) ?? [],
  );
}
