import * as z from 'zod';

import { defineOperation } from '../api/defineOperation';
import type { TransferBooking } from '../booking/models';
import { bookingTargetSchema } from '../booking/operations';
import { coordinatesSchema } from '../geo';
import { CENTS_PER_EURO, centsSchema } from '../money';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  documentIdSchema,
  instantSchema,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  requestIdSchema,
} from '../text';
import { flightNumberSchema, optionalFlightNumberSchema } from './flight';
import {
  type Address,
  type DriverAccess,
  type Flight,
  FLIGHT_STATES,
  type FlightStatus,
  type GroupRequest,
  type Quote,
  type QuoteOutcome,
  VEHICLE_CLASSES,
} from './models';
import type { AddressSuggestion } from './places';
import { plateSchema } from './ride';
import { transferSearchSchema } from './search';

const MAX_TERMINAL_LENGTH = 20;

const groupRequestNoteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);

export const timeChangeSchema = z.object({
  /** The landing time for an airport arrival, otherwise the pickup time. */
  scheduledAt: instantSchema,
  flightNumber: optionalFlightNumberSchema,
});

export const transferOperations = {
  searchAddresses: defineOperation(
    'public',
    z.object({ query: createRequiredTextSchema(MAX_ADDRESS_LENGTH) }),
  ).withResult<AddressSuggestion[]>(),
  /** Names a map pin or the phone's position after its town. */
  describeLocation: defineOperation(
    'public',
    coordinatesSchema,
  ).withResult<Address>(),
  lookUpFlight: defineOperation(
    'public',
    z.object({ flightNumber: flightNumberSchema, date: z.iso.date() }),
  ).withResult<FlightStatus | null>(),
  createQuote: defineOperation(
    'public',
    transferSearchSchema,
  ).withResult<QuoteOutcome>(),
  getQuote: defineOperation(
    'public',
    z.object({ quoteId: documentIdSchema }),
  ).withResult<Quote>(),

  submitGroupRequest: defineOperation(
    'customer',
    z.object({
      requestId: requestIdSchema,
      search: transferSearchSchema,
      note: groupRequestNoteSchema,
    }),
  ).withResult<GroupRequest>(),
  changeTransferTime: defineOperation(
    'customer',
    timeChangeSchema.extend({ bookingId: documentIdSchema }),
  ).withResult<TransferBooking>(),

  /** Also replaces the driver of a booking that has one. */
  assignDriver: defineOperation(
    'agent',
    bookingTargetSchema.extend({
      driverFirstName: createRequiredTextSchema(MAX_NAME_LENGTH),
      plate: plateSchema,
    }),
  ).withResult<TransferBooking>(),
  getDriverAccess: defineOperation(
    'agent',
    z.object({ bookingId: documentIdSchema }),
  ).withResult<DriverAccess>(),
  /** Records the status of the booking's flight, for every booking that tracks that flight. */
  recordFlightStatus: defineOperation(
    'agent',
    z.object({
      bookingId: documentIdSchema,
      status: z.enum(FLIGHT_STATES),
      estimatedArr: instantSchema.nullable().default(null),
      terminal: createOptionalTextSchema(MAX_TERMINAL_LENGTH),
    }),
  ).withResult<Flight>(),
  /** A further answer replaces the previous one. */
  answerGroupRequest: defineOperation(
    'agent',
    z.object({
      groupRequestId: documentIdSchema,
      vehicleClass: z.enum(VEHICLE_CLASSES),
      totalCents: centsSchema.min(CENTS_PER_EURO),
    }),
  ).withResult<GroupRequest>(),
  closeGroupRequest: defineOperation(
    'agent',
    z.object({ groupRequestId: documentIdSchema }),
  ).withResult<GroupRequest>(),
};

export const TRANSFER_ERROR_CODES = {
  customer: [
    'address_required',
    'airport_required',
    'flight_cancelled',
    'flight_lookup_limit_reached',
    'flight_number_invalid',
    'group_request_limit_reached',
    'passengers_required',
    'quote_limit_reached',
    'same_address',
    'time_change_closed',
  ],
  agent: [
    'flight_estimate_implausible',
    'flight_estimate_required',
    'flight_not_tracked',
    'group_request_closed',
    'plate_invalid',
  ],
} as const;
