import type { LocalizedText } from '../text';

export const VEHICLE_CATEGORIES = [
  'economy',
  'compact',
  'suv',
  'premium',
  'van',
] as const;
export type VehicleCategory = (typeof VEHICLE_CATEGORIES)[number];

export const TRANSMISSIONS = ['manual', 'auto'] as const;
export type Transmission = (typeof TRANSMISSIONS)[number];

export const FUELS = ['petrol', 'diesel', 'hybrid', 'ev'] as const;
export type Fuel = (typeof FUELS)[number];

export const ILLUSTRATION_KEYS = [
  'city-car-mint',
  'city-car-white',
  'crossover-sand',
  'crossover-white',
  'electric-fastback-white',
  'hatchback-blue',
  'hatchback-silver',
  'luxury-sedan-black',
  'minibus-black',
  'minibus-white',
  'sedan-black',
  'sedan-blue',
  'supermini-blue',
  'supermini-red',
  'suv-green',
  'suv-grey',
  'van-black',
  'van-silver',
] as const;
export type IllustrationKey = (typeof ILLUSTRATION_KEYS)[number];

export const EXTRA_KINDS = ['child_seat', 'extra_driver', 'other'] as const;
export type ExtraKind = (typeof EXTRA_KINDS)[number];

export interface Branch {
  id: string;
  name: string;
  city: string;
  address: string;
  phone: string;
  lat: number;
  lng: number;
  isAirport: boolean;
  /** The same every day, in Italy time: `08:00-20:00`, or `00:00-24:00` when always open. */
  openHours: string;
}

export interface Vehicle {
  id: string;
  category: VehicleCategory;
  model: string;
  seats: number;
  transmission: Transmission;
  fuel: Fuel;
  illustrationKey: IllustrationKey;
  /** Shown instead of the illustration when set. */
  photoUrl: string | null;
  dailyRateCents: number;
  includedKmPerDay: number;
  depositCents: number;
}

export interface Extra {
  id: string;
  kind: ExtraKind;
  name: LocalizedText;
  pricePerDayCents: number;
}

export interface Reservation {
  bookingId: string;
  pickupAt: number;
  /** `null` for a one-way rental, whose unit does not come back to this branch. */
  returnAt: number | null;
  isHandedOver: boolean;
}

/** The units of one vehicle at one branch, with their open reservations. */
export interface Inventory {
  id: string;
  branchId: string;
  vehicleId: string;
  unitCount: number;
  reservations: Reservation[];
}

export function getInventoryId(branchId: string, vehicleId: string): string {
  return `${branchId}_${vehicleId}`;
}

export interface CatalogueCollections {
  branches: Branch;
  vehicles: Vehicle;
  extras: Extra;
  inventory: Inventory;
}
