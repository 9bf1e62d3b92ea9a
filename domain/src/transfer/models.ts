import type { CustomerContact } from '../account';
import type { Coordinates } from '../geo';

export const VEHICLE_CLASSES = ['sedan', 'van', 'luxury', 'minibus'] as const;
export type VehicleClass = (typeof VEHICLE_CLASSES)[number];

export const TRANSFER_MODES = ['chauffeur', 'minibus'] as const;
export type TransferMode = (typeof TRANSFER_MODES)[number];

export interface Address extends Coordinates {
  /** `<street or site>, <town>`, a town alone, or an airport's name and code. */
  label: string;
  /** The IATA code when the address is an airport. */
  airportCode: string | null;
}

/** What the customer asks a price for. */
export interface TransferSearch {
  mode: TransferMode;
  pickup: Address;
  dropOff: Address;
  /** The landing time when `isAirportArrival`, otherwise the pickup time. */
  scheduledAt: number;
  passengers: number;
  luggage: number;
  /** The class that the quote preselects. */
  preferredClass: VehicleClass | null;
  isAirportTransfer: boolean;
  flightNumber: string | null;
  eventName: string | null;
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
  /** For urgent help. Part of the trip, so that it is readable offline. */
  operatorPhone: string;
}

export interface Quote {
  id: string;
  /** `null` for a guest's quote, until checkout claims it. */
  userId: string | null;
  /** Sent again by Re-quote. */
  search: TransferSearch;
  trip: TransferTrip;
  pickupAt: number;
  prices: Partial<Record<VehicleClass, number>>;
  expiresAt: number;
  /** The booking that holds or used the quote. */
  bookingId: string | null;
  /** Set when the quote is an agent's answer. */
  groupRequestId: string | null;
}

/** Why a trip has no instant price. */
export type GroupRequestReason =
  'large_group' | 'sea_crossing' | 'car_free_venice' | 'abroad';

export type QuoteOutcome =
  | { kind: 'quote'; quote: Quote }
  | { kind: 'group_request'; reason: GroupRequestReason };

export interface GroupRequest {
  id: string;
  userId: string;
  customer: CustomerContact;
  reason: GroupRequestReason;
  search: TransferSearch;
  trip: TransferTrip;
  pickupAt: number;
  note: string | null;
  status: 'requested' | 'quoted' | 'booked' | 'closed';
  /** The agent's latest answer. */
  answer: {
    quoteId: string;
    vehicleClass: VehicleClass;
    totalCents: number;
    expiresAt: number;
  } | null;
  createdAt: number;
}

export const FLIGHT_STATES = [
  'scheduled',
  'delayed',
  'landed',
  'cancelled',
] as const;
export type FlightState = (typeof FLIGHT_STATES)[number];

export interface FlightStatus {
  flightNumber: string;
  /** The Rome date of the scheduled arrival, `YYYY-MM-DD`. A delay does not change it. */
  date: string;
  scheduledArr: number;
  estimatedArr: number | null;
  status: FlightState;
  terminal: string | null;
}

/** The last known status of a flight that a booking tracks. */
export interface Flight extends FlightStatus {
  id: string;
  source: 'provider' | 'agent';
  updatedAt: number;
}

/** The driver of a booking, and the driver's last position. Its `id` is the booking's. */
export interface Ride {
  id: string;
  userId: string;
  /** Changes with the driver, which revokes the previous driver's token. */
  assignmentId: string;
  driverFirstName: string;
  plate: string;
  driverLat: number | null;
  driverLng: number | null;
  /** To the pickup, or to the drop-off once the trip is in progress. */
  etaMin: number | null;
  /** When the position was recorded, or the driver assigned. */
  updatedAt: number;
}

/** What a driver client needs to post the positions of one ride. */
export interface DriverAccess {
  url: string;
  token: string;
}

export interface TransferCollections {
  quotes: Quote;
  groupRequests: GroupRequest;
  flights: Flight;
  rides: Ride;
}
