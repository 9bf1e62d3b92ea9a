import { randomUUID } from 'node:crypto';
import { addRomeCalendarUnits, calculateRentalPrice } from '@corsia/domain';
import { EXTRAS } from '../../../dev/seed/catalogue/extras';
import { VEHICLES } from '../../../dev/seed/catalogue/vehicles';
import { getTimeInDays } from '../../../dev/seed/getTimeInDays';

/**
 * Books through the API with the customer's saved card, and returns the booking. The default is a
 * Volkswagen Golf at Milano Centrale for 3 days (€144), from 10:00 in 4 days.
 */
export function bookRental(
  customer,
  {
    branchId = 'milano-centrale',
    vehicleId = 'volkswagen-golf',
    extraIds = [],
    pickupAt = getTimeInDays(4),
    dayCount = 3,
  } = {},
) {
  const search = {
    pickupBranchId: branchId,
    returnBranchId: branchId,
    pickupAt,
    returnAt: addRomeCalendarUnits(pickupAt, dayCount, 'day'),
  };
  const vehicle = VEHICLES.find(({ id }) => id === vehicleId);
  const extras = EXTRAS.filter(({ id }) => extraIds.includes(id));

  return customer.callApi('submitCheckout', {
    requestId: randomUUID(),
    trip: { type: 'rental', search, vehicleId, extraIds },
    payment: { kind: 'saved_card', savedCardId: customer.savedCardId },
    shouldRedeemPoints: false,
    expectedPayableCents: calculateRentalPrice(search, vehicle, extras)
      .totalCents,
    language: customer.language,
  });
}
