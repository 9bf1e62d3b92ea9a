import {
  ApiError,
  assertValidRentalSearch,
  calculateRentalPrice,
  canRentUntil,
  type Checkout,
  createReservationPeriod,
  type Extra,
  getInventoryId,
  hasAvailableUnit,
} from '@corsia/domain';

import { updateIfUnchanged } from '../../core/conditionalWrites';
import { type Database, requireData } from '../../core/database';
import { readRentalBranches } from '../../rental/readRentalBranches';
import type { CheckoutScope, TripFields } from './checkoutScope';

type RentalSelection = Extract<Checkout['trip'], { type: 'rental' }>;

function readExtras(database: Database, extraIds: string[]): Promise<Extra[]> {
  return Promise.all(
    [...new Set(extraIds)].map(async extraId =>
      requireData(await database.readDocument('extras', extraId)),
    ),
  );
}

/** Adds the reservation to the batch, and returns the rental at its current price. */
export async function reserveRental(
  { database, batch, user, bookingId, nowMs }: CheckoutScope,
  { search, vehicleId, extraIds }: RentalSelection,
): Promise<TripFields> {
  if (!canRentUntil(user, search.returnAt)) {
    throw new ApiError(
      'identity_required',
      `user ${user.id} needs a verified identity, and a licence that is valid at returnAt ${search.returnAt}`,
    );
  }

  const inventoryId = getInventoryId(search.pickupBranchId, vehicleId);
  const [inventorySnapshot, vehicleSnapshot, branches, extras] =
    await Promise.all([
      database.readDocument('inventory', inventoryId),
      database.readDocument('vehicles', vehicleId),
      readRentalBranches(database, search),
      readExtras(database, extraIds),
    ]);
  assertValidRentalSearch(search, branches, nowMs);

  const inventory = inventorySnapshot.data();
  const vehicle = vehicleSnapshot.data();
  if (!vehicle || !inventory || !hasAvailableUnit(inventory, search, nowMs)) {
    throw new ApiError(
      'sold_out',
      `inventory ${inventoryId} has no free unit from ${search.pickupAt} to ${search.returnAt}`,
    );
  }

  const reservation = { ...createReservationPeriod(search), bookingId };
  updateIfUnchanged(batch, inventorySnapshot, {
    reservations: [...inventory.reservations, reservation],
  });

  const price = calculateRentalPrice(search, vehicle, extras);
  return {
    ...branches,
    type: 'rental',
    pickupAt: search.pickupAt,
    returnAt: search.returnAt,
    vehicle,
    extras,
    priceLines: price.lines,
    totalCents: price.totalCents,
    includedKm: price.includedKm,
    handover: null,
    returnOdometerKm: null,
  };
}
