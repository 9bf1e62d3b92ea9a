import * as z from 'zod';

import { ApiError, type Refusal } from '../api/apiError';
import { calculateGreatCircleKm, type Coordinates } from '../geo';
import { findLeadTimeRefusal } from '../rental/search';
import {
  createOptionalTextSchema,
  instantSchema,
  MAX_NAME_LENGTH,
} from '../text';
import { addressSchema } from './address';
import {
  calculatePickupAfterLanding,
  getFlightDate,
  getFlightId,
  optionalFlightNumberSchema,
} from './flight';
import {
  TRANSFER_MODES,
  type TransferSearch,
  type TransferTrip,
  VEHICLE_CLASSES,
} from './models';
import { estimateRoute } from './route';

export const MAX_GROUP_PASSENGERS = 200;
export const MAX_GROUP_LUGGAGE = 200;

const MIN_TRIP_KM = 0.1;

export function isSameLocation(
  first: Coordinates,
  second: Coordinates,
): boolean {
  return calculateGreatCircleKm(first, second) < MIN_TRIP_KM;
}

/** The rules of the transfer form, for the app and the server. The booking window needs a clock, so it is separate. */
export const transferSearchSchema = z
  .object({
    mode: z.enum(TRANSFER_MODES),
    pickup: addressSchema,
    dropOff: addressSchema,
    scheduledAt: instantSchema,
    passengers: z
      .int()
      .min(1, { error: 'passengers_required' })
      .max(MAX_GROUP_PASSENGERS),
    luggage: z.int().min(0).max(MAX_GROUP_LUGGAGE),
    preferredClass: z.enum(VEHICLE_CLASSES).nullable().default(null),
    isAirportTransfer: z.boolean().default(false),
    flightNumber: optionalFlightNumberSchema,
    eventName: createOptionalTextSchema(MAX_NAME_LENGTH),
  })
  .refine(({ pickup, dropOff }) => !isSameLocation(pickup, dropOff), {
    path: ['dropOff'],
    error: 'same_address',
  })
  .refine(
    ({ isAirportTransfer, pickup, dropOff }) =>
      !isAirportTransfer ||
      (pickup.airportCode ?? dropOff.airportCode) !== null,
    { path: ['isAirportTransfer'], error: 'airport_required' },
  );

interface ArrivalFields {
  isAirportTransfer: boolean;
  pickup: { airportCode: string | null } | null;
}

/** True when the customer lands at the pickup, so that the time that they give is the landing time. */
export function isAirportArrival({
  isAirportTransfer,
  pickup,
}: ArrivalFields): boolean {
  return isAirportTransfer && Boolean(pickup?.airportCode);
}

export interface TripSchedule extends Pick<
  TransferTrip,
  'flightNumber' | 'flightId' | 'scheduledArrivalAt'
> {
  pickupAt: number;
}

export function calculateSchedule(
  {
    scheduledAt,
    flightNumber,
  }: Pick<TransferSearch, 'scheduledAt' | 'flightNumber'>,
  isArrival: boolean,
): TripSchedule {
  if (!isArrival) {
    return {
      pickupAt: scheduledAt,
      flightNumber,
      flightId: null,
      scheduledArrivalAt: null,
    };
  }
  return {
    pickupAt: calculatePickupAfterLanding(scheduledAt),
    flightNumber,
    flightId:
      flightNumber &&
      getFlightId({ flightNumber, date: getFlightDate(scheduledAt) }),
    scheduledArrivalAt: scheduledAt,
  };
}

export function findScheduleRefusal(
  scheduledAt: number,
  isArrival: boolean,
  nowMs: number,
): Refusal | null {
  return findLeadTimeRefusal(
    isArrival ? calculatePickupAfterLanding(scheduledAt) : scheduledAt,
    nowMs,
  );
}

export function assertPickupInBookingWindow(
  pickupAt: number,
  nowMs: number,
): void {
  const refusal = findLeadTimeRefusal(pickupAt, nowMs);
  if (refusal) {
    throw new ApiError(
      refusal.code,
      `pickupAt ${pickupAt} is refused: ${refusal.code}`,
      {
        ...refusal.details,
        field: 'scheduledAt',
      },
    );
  }
}

export function planTrip(
  search: TransferSearch,
  operatorPhone: string,
): { trip: TransferTrip; pickupAt: number } {
  const { pickup, dropOff, passengers, luggage, eventName, isAirportTransfer } =
    search;
  const { pickupAt, ...flightFields } = calculateSchedule(
    {
      scheduledAt: search.scheduledAt,
      flightNumber: isAirportTransfer ? search.flightNumber : null,
    },
    isAirportArrival(search),
  );
  return {
    pickupAt,
    trip: {
      pickup,
      dropOff,
      passengers,
      luggage,
      ...estimateRoute(pickup, dropOff),
      airportCode: isAirportTransfer
        ? (pickup.airportCode ?? dropOff.airportCode)
        : null,
      ...flightFields,
      eventName,
      operatorPhone,
    },
  };
}
