import { isDeepStrictEqual } from 'node:util';

import {
  calculatePickupAfterLanding,
  type Flight,
  getExpectedArrival,
  isFollowingFlight,
  type TransferBooking,
} from '@corsia/domain';

import type { ServerContext } from '../../core/context';
import { listDocuments } from '../../core/database';
import { changeTransferBooking } from '../changeTransferBooking';

/** The price and the free-cancellation deadline never follow a flight. */
export function followFlight(
  booking: TransferBooking,
  flight: Flight,
): TransferBooking {
  if (booking.trip.flightId !== flight.id || !booking.isActive) {
    return booking;
  }
  if (flight.status === 'cancelled') {
    return { ...booking, isFlightCancelled: booking.status !== 'in_progress' };
  }
  return {
    ...booking,
    isFlightCancelled: false,
    pickupAt: isFollowingFlight(booking)
      ? calculatePickupAfterLanding(getExpectedArrival(flight))
      : booking.pickupAt,
  };
}

/** The one path for a flight's status, from the provider or an agent: stores it and updates its bookings. */
export async function updateFlight(
  context: ServerContext,
  flight: Flight,
): Promise<void> {
  const { database } = context;
  await database.getReference('flights', flight.id).set(flight);
  const bookings = await listDocuments(
    database
      .getCollection('bookings')
      .where('trip.flightId', '==', flight.id)
      .where('isActive', '==', true),
  );
  const outdatedBookings = bookings.filter(
    booking =>
      booking.type !== 'rental' &&
      !isDeepStrictEqual(booking, followFlight(booking, flight)),
  );
  await Promise.all(
    outdatedBookings.map(({ id }) =>
      changeTransferBooking(context, id, booking =>
        followFlight(booking, flight),
      ),
    ),
  );
}
