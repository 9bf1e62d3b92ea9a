import type { Booking } from '@corsia/domain';

import { useUpcomingBookings } from '@/modules/bookings/hooks/useBookingLists';
import { selectCheckoutRequestId } from '@/store/checkout.slice';
import { useAppSelector } from '@/store/hooks';

/** The booking that the current checkout has created. The listener reports it even if the reply to Confirm was lost. */
export function useCheckoutBooking(): Booking | undefined {
  const requestId = useAppSelector(selectCheckoutRequestId);
  return useUpcomingBookings().data?.find(
    booking => booking.requestId === requestId,
  );
}
