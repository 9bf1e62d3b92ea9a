import type { Booking } from '@corsia/domain';

import {
  type BookingDescription,
  useBookingDescription,
} from '@/modules/bookings/hooks/useBookingDescription';

/** Describes `booking` without the flight and the event, which are not repeated. */
export function useRepeatedTripDescription(
  booking: Booking,
): BookingDescription {
  return useBookingDescription(
    booking.type === 'rental'
      ? booking
      : {
          ...booking,
          trip: { ...booking.trip, flightNumber: null, eventName: null },
        },
  );
}
