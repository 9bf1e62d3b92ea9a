import * as z from 'zod';

import type { Booking } from '../booking/models';
import { DATE_PATTERN, formatRomeTime, MINUTE_MS } from '../time';
import type { FlightStatus } from './models';

export const PICKUP_AFTER_LANDING_MINUTES = 15;

/** An IATA airline code (two characters, not both digits) or an ICAO one, the number, and an optional suffix. */
const FLIGHT_NUMBER_PATTERN =
  /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])0*([1-9]\d{0,3}[A-Z]?)$/;

/** Returns the number in upper case with no separators or leading zeros, or `null` when it is malformed. */
export function normalizeFlightNumber(rawFlightNumber: string): string | null {
  const compactNumber = rawFlightNumber.toUpperCase().replace(/[\s.-]/g, '');
  const match = FLIGHT_NUMBER_PATTERN.exec(compactNumber);
  return match ? match.slice(1).join('') : null;
}

export const flightNumberSchema = z
  .string()
  .transform(normalizeFlightNumber)
  .pipe(z.string({ error: 'flight_number_invalid' }));

/** A missing or blank value becomes `null`. */
export const optionalFlightNumberSchema = z
  .string()
  .trim()
  .nullish()
  .transform(text => (text === '' ? null : (text ?? null)))
  .pipe(flightNumberSchema.nullable());

export function getFlightDate(scheduledArrivalAt: number): string {
  return formatRomeTime(scheduledArrivalAt, DATE_PATTERN);
}

export function getFlightId({
  flightNumber,
  date,
}: Pick<FlightStatus, 'flightNumber' | 'date'>): string {
  return `${flightNumber}_${date}`;
}

export function getExpectedArrival(flight: FlightStatus): number {
  return flight.estimatedArr ?? flight.scheduledArr;
}

/** Negative for an early flight. */
export function calculateDelayMinutes(flight: FlightStatus): number {
  return Math.round(
    (getExpectedArrival(flight) - flight.scheduledArr) / MINUTE_MS,
  );
}

export function calculatePickupAfterLanding(arrivalAt: number): number {
  return arrivalAt + PICKUP_AFTER_LANDING_MINUTES * MINUTE_MS;
}

export interface TrackedFlight {
  id: string;
  flightNumber: string;
  date: string;
  /** As the customer gave it. */
  scheduledArrivalAt: number;
}

export function findTrackedFlight(booking: Booking): TrackedFlight | null {
  if (booking.type === 'rental') {
    return null;
  }
  const { flightId, flightNumber, scheduledArrivalAt } = booking.trip;
  if (
    flightId === null ||
    flightNumber === null ||
    scheduledArrivalAt === null
  ) {
    return null;
  }
  return {
    id: flightId,
    flightNumber,
    date: getFlightDate(scheduledArrivalAt),
    scheduledArrivalAt,
  };
}
