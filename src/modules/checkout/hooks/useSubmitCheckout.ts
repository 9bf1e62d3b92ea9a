import {
  type ApiError,
  type Booking,
  hasErrorCode,
  type OperationInput,
} from '@corsia/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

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

import { useCheckoutBooking } from './useCheckoutBooking';
import { useOpenCheckoutResult } from './useOpenCheckoutResult';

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
  const openResult = useOpenCheckoutResult();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const cacheBooking = useCacheBooking();
  const language = useActiveLanguage();
  const requestId = useAppSelector(selectCheckoutRequestId);
  const checkout = useOperation('submitCheckout');
  const repricing = useOperation('searchRentals');
  const listedBooking = useCheckoutBooking();

  const finishCheckout = useEffectEvent((booking: Booking) => {
    cacheBooking(booking);
    openResult(booking);
    dispatch(checkoutActions.clearCheckout());
  });

  // While Confirm is in flight, the listener reports a booking whose payment is still being authorized.
  const createdBooking = checkout.isPending
    ? undefined
    : (checkout.data ?? listedBooking);
  useEffect(() => {
    if (createdBooking) {
      finishCheckout(createdBooking);
    }
  }, [createdBooking]);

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
    if (hasErrorCode(error, 'price_changed', 'sold_out')) {
      void queryClient.invalidateQueries({ queryKey: ['rentalAvailability'] });
    }
    if (trip.type === 'rental' && hasErrorCode(error, 'price_changed')) {
      repriceRental(trip);
    }
  }

  return {
    error: checkout.error,
    isPending: checkout.isPending || repricing.isPending,
    submitCheckout: choices =>
      checkout.mutate(
        { ...choices, requestId, language },
        { onError: refreshOutdatedOffer },
      ),
  };
}
