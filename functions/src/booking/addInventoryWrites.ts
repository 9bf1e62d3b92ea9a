import {
  type Booking,
  getInventoryId,
  type RentalBooking,
} from '@corsia/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { updateIfPresent, updateIfUnchanged } from '../core/conditionalWrites';
import type { Database } from '../core/database';

async function addUnitArrival(
  database: Database,
  batch: WriteBatch,
  { returnBranch, vehicle }: RentalBooking,
): Promise<void> {
  const id = getInventoryId(returnBranch.id, vehicle.id);
  const snapshot = await database.getReference('inventory', id).get();
  const inventory = snapshot.data();
  if (inventory) {
    updateIfUnchanged(batch, snapshot, { unitCount: inventory.unitCount + 1 });
    return;
  }
  batch.create(snapshot.ref, {
    id,
    branchId: returnBranch.id,
    vehicleId: vehicle.id,
    unitCount: 1,
    reservations: [],
  });
}

/** Keeps a rental's reservation in step with its status. A one-way return moves the unit. */
export async function addInventoryWrites(
  database: Database,
  batch: WriteBatch,
  previous: Booking,
  current: Booking,
): Promise<void> {
  if (current.type !== 'rental' || current.status === previous.status) {
    return;
  }
  const { id, pickupBranch, returnBranch, status, vehicle } = current;
  const reference = database.getReference(
    'inventory',
    getInventoryId(pickupBranch.id, vehicle.id),
  );

  if (status === 'in_progress') {
    return updateIfPresent(batch, reference, ({ reservations }) => ({
      reservations: reservations.map(reservation =>
        reservation.bookingId === id
          ? { ...reservation, isHandedOver: true }
          : reservation,
      ),
    }));
  }
  if (current.isActive) {
    return;
  }

  const movesUnit =
    status === 'completed' && pickupBranch.id !== returnBranch.id;
  await updateIfPresent(batch, reference, inventory => ({
    reservations: inventory.reservations.filter(
      reservation => reservation.bookingId !== id,
    ),
    unitCount: Math.max(0, inventory.unitCount - (movesUnit ? 1 : 0)),
  }));
  if (movesUnit) {
    await addUnitArrival(database, batch, current);
  }
}
