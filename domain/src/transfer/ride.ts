import * as z from 'zod';

import type { BookingStatus, TransferBooking } from '../booking/models';
import { coordinatesSchema } from '../geo';
import { documentIdSchema, instantSchema } from '../text';
import type { Address, TransferMode, TransferTrip } from './models';

const AIRPORT_WAITING_MINUTES = 60;
const STANDARD_WAITING_MINUTES = 15;

const LIVE_RIDE_STATUSES: BookingStatus[] = [
  'en_route',
  'arrived',
  'in_progress',
];
const TIME_CHANGE_STATUSES: BookingStatus[] = ['confirmed', 'driver_assigned'];
const DRIVER_ASSIGNMENT_STATUSES: BookingStatus[] = [
  'confirmed',
  'driver_assigned',
  'en_route',
];
const FLIGHT_FOLLOWING_STATUSES: BookingStatus[] = [
  'pending_payment',
  'confirmed',
  'driver_assigned',
  'en_route',
];

/** Upper case without separators. Foreign and older plates are accepted too. */
export const plateSchema = z
  .string()
  .transform(plate => plate.toUpperCase().replace(/[\s.-]/g, ''))
  .pipe(z.string().regex(/^[A-Z0-9]{4,10}$/, { error: 'plate_invalid' }));

/** Spaces a current Italian plate as it is printed: `GT 482 KM`. */
export function formatPlate(plate: string): string {
  return plate.replace(/^([A-Z]{2})(\d{3})([A-Z]{2})$/, '$1 $2 $3');
}

/** The body that a driver client posts. `recordedAt` is in epoch milliseconds. */
export const driverPositionSchema = z.object({
  bookingId: documentIdSchema,
  ...coordinatesSchema.shape,
  recordedAt: instantSchema,
});
export type DriverPosition = z.infer<typeof driverPositionSchema>;

export function getIncludedWaitingMinutes({ pickup }: TransferTrip): number {
  return pickup.airportCode
    ? AIRPORT_WAITING_MINUTES
    : STANDARD_WAITING_MINUTES;
}

/** True while the driver's position is accepted and shown. */
export function isRideLive({
  status,
}: Pick<TransferBooking, 'status'>): boolean {
  return LIVE_RIDE_STATUSES.includes(status);
}

/** Where the driver is heading. */
export function getRideTarget({
  status,
  trip,
}: Pick<TransferBooking, 'status' | 'trip'>): Address {
  return status === 'in_progress' || status === 'completed'
    ? trip.dropOff
    : trip.pickup;
}

export function canAssignDriver({
  status,
}: Pick<TransferBooking, 'status'>): boolean {
  return DRIVER_ASSIGNMENT_STATUSES.includes(status);
}

/** The pickup stops following the flight once the driver has arrived. */
export function isFollowingFlight({
  status,
  trip,
}: Pick<TransferBooking, 'status' | 'trip'>): boolean {
  return trip.flightId !== null && FLIGHT_FOLLOWING_STATUSES.includes(status);
}

export function canChangeTransferTime(
  booking: TransferBooking,
  nowMs: number,
): boolean {
  return (
    TIME_CHANGE_STATUSES.includes(booking.status) &&
    (booking.isFlightCancelled || nowMs <= booking.freeCancellationEndsAt)
  );
}

/** The time that the customer gave: the landing time for an airport arrival, otherwise the pickup time. */
export function getScheduledAt({
  pickupAt,
  trip,
}: Pick<TransferBooking, 'pickupAt' | 'trip'>): number {
  return trip.scheduledArrivalAt ?? pickupAt;
}

/** The search form that makes a booking of this type. */
export function getTransferMode({
  type,
}: Pick<TransferBooking, 'type'>): TransferMode {
  return type === 'minibus' ? 'minibus' : 'chauffeur';
}
