import type { Booking, RentalBooking, TransferBooking } from '@corsia/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { CheckoutTrip } from '@/store/checkout.slice';

import {
  buildRepeatedRentalSearch,
  buildRepeatedTransferSearch,
} from '../utils/repeatedTrip';

/** The trip of `booking` from `startAt`, at today's price. `data` is `null` when it is not on offer. */
export function useRepeatedTrip(
  booking: Booking,
  startAt: number,
): UseQueryResult<CheckoutTrip | null> {
  const { api } = useServices();

  async function fetchRentalTrip(
    rental: RentalBooking,
  ): Promise<CheckoutTrip | null> {
    const search = buildRepeatedRentalSearch(rental, startAt);
    const { vehicles, extras } = await api.callOperation(
      'searchRentals',
      search,
    );
    const vehicle = vehicles.find(({ id }) => id === rental.vehicle.id);
    if (!vehicle) {
      return null;
    }
    return {
      type: 'rental',
      search,
      pickupBranch: rental.pickupBranch,
      returnBranch: rental.returnBranch,
      vehicle,
      extras: extras.filter(extra =>
        rental.extras.some(({ id }) => id === extra.id),
      ),
    };
  }

  async function fetchTransferTrip(
    transfer: TransferBooking,
  ): Promise<CheckoutTrip | null> {
    const { vehicleClass } = transfer;
    const outcome = await api.callOperation(
      'createQuote',
      buildRepeatedTransferSearch(transfer, startAt),
    );
    return outcome.kind === 'quote' && vehicleClass in outcome.quote.prices
      ? { type: 'transfer', quote: outcome.quote, vehicleClass }
      : null;
  }

  return useQuery({
    // Checkout invalidates `rentalAvailability` when the car sells out or its price changes.
    queryKey: [
      booking.type === 'rental' ? 'rentalAvailability' : 'repeatedTransfer',
      booking.id,
      startAt,
    ],
    queryFn: () =>
      booking.type === 'rental'
        ? fetchRentalTrip(booking)
        : fetchTransferTrip(booking),
    gcTime: 0,
  });
}
