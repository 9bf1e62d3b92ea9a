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

import { type Database, encodeChanges, requireData } from '../../core/database';
import { readRentalBranches } from '../../rental/readRentalBranches';
import type { CheckoutScope, PreparedTrip } from './preparedTrip';

type RentalSelection = Extract<Checkout['trip'], { type: 'rental' }>;

function readExtras(database: Database, extraIds: string[]): Promise<Extra[]> {
  return Promise.all(
    [...new Set(extraIds)].map(async extraId =>
      requireData(await database.getReference('extras', extraId).get()),
    ),
  );
}

export async function prepareRental(
  { database, transaction, user, bookingId, nowMs }: CheckoutScope,
  { search, vehicleId, extraIds }: RentalSelection,
): Promise<PreparedTrip> {
  if (!canRentUntil(user, search.returnAt)) {
    throw new ApiError(
      'identity_required',
      `user ${user.id} needs a verified identity, and a licence that is valid at returnAt ${search.returnAt}`,
    );
  }

  const inventoryReference = database.getReference(
    'inventory',
    getInventoryId(search.pickupBranchId, vehicleId),
  );
  // The catalogue is read outside the transaction, so that checkouts do not lock it.
  const [inventorySnapshot, vehicleSnapshot, branches, extras] =
    await Promise.all([
      transaction.get(inventoryReference),
      database.getReference('vehicles', vehicleId).get(),
      readRentalBranches(database, search),
      readExtras(database, extraIds),
    ]);
  assertValidRentalSearch(search, branches, nowMs);

  const inventory = inventorySnapshot.data();
  const vehicle = vehicleSnapshot.data();
  if (!vehicle || !inventory || !hasAvailableUnit(inventory, search, nowMs)) {
    throw new ApiError(
      'sold_out',
      `inventory ${inventoryReference.id} has no free unit from ${search.pickupAt} to ${search.returnAt}`,
    );
  }

  const price = calculateRentalPrice(search, vehicle, extras);
  const reservations = [
    ...inventory.reservations,
    { ...createReservationPeriod(search), bookingId },
  ];
  return {
    fields: {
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
    },
    reserve: () =>
      transaction.update(inventoryReference, encodeChanges({ reservations })),
  };
}
