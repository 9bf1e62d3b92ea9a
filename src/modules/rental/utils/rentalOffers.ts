import {
  calculateRentalPrice,
  type Extra,
  type RentalPrice,
  type RentalSearch,
  type Transmission,
  type Vehicle,
  type VehicleCategory,
} from '@corsia/domain';

export interface RentalOffer {
  vehicle: Vehicle;
  price: RentalPrice;
  /** The total, extras and fees included, divided by the number of days. */
  perDayCents: number;
}

/** A `null` filter matches every vehicle. */
export interface OfferFilters {
  category: VehicleCategory | null;
  transmission: Transmission | null;
  sortOrder: 'ascending' | 'descending';
}

export function createRentalOffer(
  search: RentalSearch,
  vehicle: Vehicle,
  extras: readonly Extra[],
): RentalOffer {
  const price = calculateRentalPrice(search, vehicle, extras);
  return {
    vehicle,
    price,
    perDayCents: Math.round(price.totalCents / price.dayCount),
  };
}

export function filterAndSortOffers(
  offers: readonly RentalOffer[],
  { category, transmission, sortOrder }: OfferFilters,
): RentalOffer[] {
  const direction = sortOrder === 'ascending' ? 1 : -1;

  return offers
    .filter(({ vehicle }) => category === null || vehicle.category === category)
    .filter(
      ({ vehicle }) =>
        transmission === null || vehicle.transmission === transmission,
    )
    .sort(
      (first, second) =>
        direction * (first.price.totalCents - second.price.totalCents),
    );
}
