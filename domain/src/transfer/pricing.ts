import type { IllustrationKey } from '../catalogue';
import {
  type TransferSearch,
  type Quote,
  VEHICLE_CLASSES,
  type VehicleClass,
} from './models';

export interface VehicleClassSpec {
  baseCents: number;
  perKmCents: number;
  minimumCents: number;
  maxPassengers: number;
  maxLuggage: number;
  illustrationKey: IllustrationKey;
}

export const VEHICLE_CLASS_SPECS: Record<VehicleClass, VehicleClassSpec> = {
  sedan: {
    baseCents: 3_000,
    perKmCents: 170,
    minimumCents: 4_500,
    maxPassengers: 3,
    maxLuggage: 3,
    illustrationKey: 'sedan-black',
  },
  van: {
    baseCents: 4_000,
    perKmCents: 210,
    minimumCents: 6_000,
    maxPassengers: 7,
    maxLuggage: 7,
    illustrationKey: 'van-black',
  },
  luxury: {
    baseCents: 6_000,
    perKmCents: 290,
    minimumCents: 9_000,
    maxPassengers: 3,
    maxLuggage: 3,
    illustrationKey: 'luxury-sedan-black',
  },
  minibus: {
    baseCents: 10_000,
    perKmCents: 360,
    minimumCents: 15_000,
    maxPassengers: 19,
    maxLuggage: 19,
    illustrationKey: 'minibus-white',
  },
};

export const MAX_INSTANT_QUOTE_PASSENGERS =
  VEHICLE_CLASS_SPECS.minibus.maxPassengers;
export const MAX_INSTANT_QUOTE_LUGGAGE = VEHICLE_CLASS_SPECS.minibus.maxLuggage;
export const QUOTE_VALIDITY_MINUTES = 15;
export const GROUP_QUOTE_VALIDITY_HOURS = 48;

function calculateTransferPrice(
  vehicleClass: VehicleClass,
  distanceKm: number,
): number {
  const { baseCents, perKmCents, minimumCents } =
    VEHICLE_CLASS_SPECS[vehicleClass];
  return Math.max(minimumCents, baseCents + distanceKm * perKmCents);
}

/** Only the passenger count excludes a class; luggage does not. */
export function listFittingClasses(passengers: number): VehicleClass[] {
  return VEHICLE_CLASSES.filter(
    vehicleClass =>
      passengers <= VEHICLE_CLASS_SPECS[vehicleClass].maxPassengers,
  );
}

export function calculateQuotePrices(
  { mode, passengers }: Pick<TransferSearch, 'mode' | 'passengers'>,
  distanceKm: number,
): Quote['prices'] {
  const vehicleClasses: VehicleClass[] =
    mode === 'minibus' ? ['minibus'] : listFittingClasses(passengers);
  return Object.fromEntries(
    vehicleClasses.map(vehicleClass => [
      vehicleClass,
      calculateTransferPrice(vehicleClass, distanceKm),
    ]),
  );
}

export interface ClassOffer {
  vehicleClass: VehicleClass;
  totalCents: number;
}

/** In the order of `VEHICLE_CLASSES`, since Firestore does not keep the order of a map. */
export function listClassOffers({
  prices,
}: Pick<Quote, 'prices'>): ClassOffer[] {
  return VEHICLE_CLASSES.flatMap(vehicleClass => {
    const totalCents = prices[vehicleClass];
    return totalCents === undefined ? [] : [{ vehicleClass, totalCents }];
  });
}
