import {
  type Booking,
  calculatePickupAfterLanding,
  type Flight,
  getExpectedArrival,
  isFollowingFlight,
} from '@corsia/domain';

import { changeBooking } from '../../booking/changeBooking';
import type { ServerContext } from '../../core/context';
import { listDocuments } from '../../core/database';

/** The price and the free-cancellation deadline never follow a flight. */
function followFlight(booking: Booking, flight: Flight): Booking {
  if (
    booking.type === 'rental' ||
    booking.trip.flightId !== flight.id ||
    !booking.isActive
  ) {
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
  await Promise.all(
    bookings.map(({ id }) =>
      changeBooking(context, id, booking => followFlight(booking, flight)),
    ),
  );
}
