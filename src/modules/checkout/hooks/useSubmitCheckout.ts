import {
  type ApiError,
  type Booking,
  hasErrorCode,
  type OperationInput,
} from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useActiveLanguage } from '@/hooks/useActiveLanguage';
import { useOperation } from '@/hooks/useOperation';
import { useCacheBooking } from '@/modules/bookings/hooks/useBooking';
import {
  checkoutActions,
  type CheckoutTrip,
  type RentalCheckoutTrip,
  selectCheckoutRequestId,
} from '@/store/checkout.slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

type CheckoutChoices = Omit<
  OperationInput<'submitCheckout'>,
  'requestId' | 'language'
>;

interface CheckoutSubmission {
  error: ApiError | null;
  isPending: boolean;
  submitCheckout: (choices: CheckoutChoices) => void;
}

export function useSubmitCheckout(trip: CheckoutTrip): CheckoutSubmission {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const cacheBooking = useCacheBooking();
  const language = useActiveLanguage();
  const requestId = useAppSelector(selectCheckoutRequestId);
  const checkout = useOperation('submitCheckout');
  const repricing = useOperation('searchRentals');

  function openBooking(booking: Booking): void {
    cacheBooking(booking);
    const name =
      booking.status === 'pending_payment' || booking.status === 'cancelled'
        ? 'BookingPayment'
        : 'BookingConfirmation';
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name, params: { bookingId: booking.id } }],
    });
    dispatch(checkoutActions.clearCheckout());
  }

  function repriceRental(rental: RentalCheckoutTrip): void {
    repricing.mutate(rental.search, {
      onSuccess: ({ vehicles, extras }) =>
        dispatch(
          checkoutActions.repriceTrip({
            ...rental,
            vehicle:
              vehicles.find(({ id }) => id === rental.vehicle.id) ??
              rental.vehicle,
            extras: extras.filter(extra =>
              rental.extras.some(({ id }) => id === extra.id),
            ),
          }),
        ),
    });
  }

  function refreshOutdatedOffer(error: ApiError): void {
    if (
      trip.type === 'rental' &&
      hasErrorCode(error, 'price_changed', 'sold_out')
    ) {
      void queryClient.invalidateQueries({ queryKey: ['rentalAvailability'] });
      repriceRental(trip);
    }
  }

  return {
    error: checkout.error,
    isPending: checkout.isPending || repricing.isPending,
    submitCheckout: choices =>
      checkout.mutate(
        { ...choices, requestId, language },
        { onSuccess: openBooking, onError: refreshOutdatedOffer },
      ),
  };
}
