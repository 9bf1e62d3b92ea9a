import { randomUUID } from 'node:crypto';
import {
  type Booking,
  calculateRentalPrice,
  type OperationInput,
  type TransferSearch,
} from '@corsia/domain';
import {
  backdateCard,
  type Scenario,
  setServerTime,
  waitForValue,
} from './scenario';

export interface RentalPlan {
  bookedAt: number;
  pickupAt: number;
  returnAt: number;
  branchId: string;
  vehicleId: string;
  extraIds: string[];
}

export interface TransferPlan extends Pick<
  TransferSearch,
  'pickup' | 'dropOff' | 'scheduledAt' | 'flightNumber'
> {
  bookedAt: number;
}

async function checkOut(
  scenario: Scenario,
  bookedAt: number,
  trip: OperationInput<'submitCheckout'>['trip'],
  totalCents: number,
): Promise<Booking> {
  const { customer, database, savedCardId } = scenario;
  const booking = await customer.callApi('submitCheckout', {
    requestId: randomUUID(),
    trip,
    payment: { kind: 'saved_card', savedCardId },
    shouldRedeemPoints: false,
    expectedPayableCents: totalCents,
    language: 'en',
  });
  const contract = await waitForValue(
    `the contract of booking ${booking.id}`,
    async () =>
      (await database.getReference('contracts', booking.id).get()).data(),
  );
  await customer.callApi('signContract', {
    bookingId: booking.id,
    expectedSha256: contract.sha256,
  });
  await backdateCard(scenario, booking.id, 'booking_confirmed', bookedAt);
  return booking;
}

export async function bookRental(
  scenario: Scenario,
  { bookedAt, pickupAt, returnAt, branchId, vehicleId, extraIds }: RentalPlan,
): Promise<Booking> {
  await setServerTime(bookedAt);
  const search = {
    pickupBranchId: branchId,
    returnBranchId: branchId,
    pickupAt,
    returnAt,
  };
  const { vehicles, extras } = await scenario.customer.callApi(
    'searchRentals',
    search,
  );
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  if (!vehicle) {
    throw new Error(
      `vehicleId ${vehicleId} is not available at branchId ${branchId}`,
    );
  }
  const { totalCents } = calculateRentalPrice(
    search,
    vehicle,
    extras.filter(({ id }) => extraIds.includes(id)),
  );
  return checkOut(
    scenario,
    bookedAt,
    { type: 'rental', search, vehicleId, extraIds },
    totalCents,
  );
}

export async function bookAirportTransfer(
  scenario: Scenario,
  { bookedAt, ...route }: TransferPlan,
): Promise<Booking> {
  await setServerTime(bookedAt);
  const outcome = await scenario.customer.callApi('createQuote', {
    ...route,
    mode: 'chauffeur',
    passengers: 2,
    luggage: 2,
    isAirportTransfer: true,
    eventName: null,
  });
  if (outcome.kind !== 'quote' || !outcome.quote.prices.sedan) {
    throw new Error(
      `the route from ${route.pickup.label} to ${route.dropOff.label} has no sedan price`,
    );
  }
  return checkOut(
    scenario,
    bookedAt,
    {
      type: 'transfer',
      quoteId: outcome.quote.id,
      vehicleClass: 'sedan',
      passengerName: null,
      driverNote: null,
    },
    outcome.quote.prices.sedan,
  );
}
