import { type Booking, formatRouteTitle } from '@corsia/domain';

export function getTripTitle(booking: Booking): string {
  return booking.type === 'rental'
    ? booking.vehicle.model
    : formatRouteTitle(booking.trip);
}
