import type { Coordinates } from '../geo';

export const VEHICLE_CLASSES = ['sedan', 'van', 'luxury', 'minibus'] as const;
export type VehicleClass = (typeof VEHICLE_CLASSES)[number];

export interface Address extends Coordinates {
  label: string;
  /** The IATA code when the address is an airport. */
  airportCode: string | null;
}

/** What a quote prices, and what its booking keeps a copy of. */
export interface TransferTrip {
  pickup: Address;
  dropOff: Address;
  passengers: number;
  luggage: number;
  distanceKm: number;
  durationMin: number;
  airportCode: string | null;
  flightNumber: string | null;
  /** The tracked flight's document; set only for a pickup at an airport. */
  flightId: string | null;
  scheduledArrivalAt: number | null;
  eventName: string | null;
}

export interface Quote {
  id: string;
  /** `null` for a guest's quote, until checkout claims it. */
  userId: string | null;
  trip: TransferTrip;
  pickupAt: number;
  prices: Partial<Record<VehicleClass, number>>;
  expiresAt: number;
  /** The booking that holds or used the quote. */
  bookingId: string | null;
}

export interface TransferCollections {
  quotes: Quote;
}
