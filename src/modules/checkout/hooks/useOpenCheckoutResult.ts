import type { Booking } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

function getResultScreen({
  status,
}: Booking): 'BookingPayment' | 'BookingConfirmation' | 'BookingOverview' {
  if (status === 'pending_payment') {
    return 'BookingPayment';
  }
  return status === 'confirmed' ? 'BookingConfirmation' : 'BookingOverview';
}

/** Returns a function that replaces the whole booking flow with the screen for the booking's status. */
export function useOpenCheckoutResult(): (booking: Booking) => void {
  const navigation = useNavigation();

  return useCallback(
    booking =>
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Tabs' },
          { name: getResultScreen(booking), params: { bookingId: booking.id } },
        ],
      }),
    [navigation],
  );
}
