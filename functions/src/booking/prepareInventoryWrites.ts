import {
  type Booking,
  getInventoryId,
  type RentalBooking,
} from '@corsia/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../core/database';
import { type PendingWrite, prepareUpdate } from './pendingWrite';

async function prepareUnitArrival(
  database: Database,
  transaction: Transaction,
  { returnBranch, vehicle }: RentalBooking,
): Promise<PendingWrite[]> {
  const id = getInventoryId(returnBranch.id, vehicle.id);
  const reference = database.getReference('inventory', id);
  const inventory = (await transaction.get(reference)).data() ?? {
    id,
    branchId: returnBranch.id,
    vehicleId: vehicle.id,
    unitCount: 0,
    reservations: [],
  };
  return [
    () =>
      transaction.set(reference, {
        ...inventory,
        unitCount: inventory.unitCount + 1,
      }),
  ];
}

/** Keeps a rental's reservation in step with its status. A one-way return moves the unit. */
export async function prepareInventoryWrites(
  database: Database,
  transaction: Transaction,
  previous: Booking,
  current: Booking,
): Promise<PendingWrite[]> {
  if (current.type !== 'rental' || current.status === previous.status) {
    return [];
  }
  const { id, pickupBranch, returnBranch, status, vehicle } = current;
  const reference = database.getReference(
    'inventory',
    getInventoryId(pickupBranch.id, vehicle.id),
  );

  if (status === 'in_progress') {
    return prepareUpdate(transaction, reference, ({ reservations }) => ({
      reservations: reservations.map(reservation =>
        reservation.bookingId === id
          ? { ...reservation, isHandedOver: true }
          : reservation,
      ),
    }));
  }
  if (current.isActive) {
    return [];
  }

  const movesUnit =
    status === 'completed' && pickupBranch.id !== returnBranch.id;
  const release = await prepareUpdate(transaction, reference, inventory => ({
    reservations: inventory.reservations.filter(
      reservation => reservation.bookingId !== id,
    ),
    unitCount: Math.max(0, inventory.unitCount - (movesUnit ? 1 : 0)),
  }));
  return movesUnit
    ? [
        ...release,
        ...(await prepareUnitArrival(database, transaction, current)),
      ]
    : release;
}
