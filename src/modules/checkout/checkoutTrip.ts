import {
  calculateRentalPrice,
  canRentUntil,
  MINUTE_MS,
  type OperationInput,
  type PriceLine,
  type User,
} from '@corsia/domain';

import type { CheckoutTrip } from '@/store/checkout.slice';

export interface DriverDetails {
  passengerName: string;
  driverNote: string;
}

export function getTripPeriod(trip: CheckoutTrip): {
  pickupAt: number;
  endAt: number;
} {
  if (trip.type === 'rental') {
    return { pickupAt: trip.search.pickupAt, endAt: trip.search.returnAt };
  }
  const { pickupAt } = trip.quote;
  return {
    pickupAt,
    endAt: pickupAt + trip.quote.trip.durationMin * MINUTE_MS,
  };
}

export function listTripPriceLines(trip: CheckoutTrip): PriceLine[] {
  if (trip.type === 'rental') {
    return calculateRentalPrice(trip.search, trip.vehicle, trip.extras).lines;
  }
  const priceCents = trip.quote.prices[trip.vehicleClass] ?? 0;
  return [
    {
      kind: 'transfer',
      quantity: 1,
      unitCents: priceCents,
      amountCents: priceCents,
    },
  ];
}

export function requiresIdentityCheck(trip: CheckoutTrip, user: User): boolean {
  return trip.type === 'rental' && !canRentUntil(user, trip.search.returnAt);
}

export function createTripSelection(
  trip: CheckoutTrip,
  driverDetails: DriverDetails,
): OperationInput<'submitCheckout'>['trip'] {
  if (trip.type === 'rental') {
    return {
      type: 'rental',
      search: trip.search,
      vehicleId: trip.vehicle.id,
      extraIds: trip.extras.map(extra => extra.id),
    };
  }
  return {
    type: 'transfer',
    quoteId: trip.quote.id,
    vehicleClass: trip.vehicleClass,
    ...driverDetails,
  };
}
