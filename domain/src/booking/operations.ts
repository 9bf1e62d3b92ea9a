import * as z from 'zod';

import { defineOperation } from '../api/defineOperation';
import { centsSchema } from '../money';
import { documentIdSchema, requestIdSchema } from '../text';
import { checkoutSchema, paymentChoiceSchema } from './checkout';
import type { Booking } from './models';
import { MANUAL_CHARGE_REASONS } from './payments';
import { RIDE_STATUSES } from './status';

const MAX_ODOMETER_KM = 2_000_000;
const MAX_RETURN_CHARGE_COUNT = 10;

const odometerKmSchema = z.int().min(0).max(MAX_ODOMETER_KM);

const manualChargeSchema = z.object({
  reason: z.enum(MANUAL_CHARGE_REASONS),
  amountCents: centsSchema.min(1),
});

/** `expectedRevision` is the revision that the agent saw. A booking that has changed since is refused. */
export const bookingTargetSchema = z.object({
  bookingId: documentIdSchema,
  expectedRevision: z.int().min(0),
});
export type BookingTarget = z.infer<typeof bookingTargetSchema>;

export const bookingOperations = {
  submitCheckout: defineOperation(
    'customer',
    checkoutSchema,
  ).withResult<Booking>(),
  retryPayment: defineOperation(
    'customer',
    z.object({
      requestId: requestIdSchema,
      bookingId: documentIdSchema,
      payment: paymentChoiceSchema,
    }),
  ).withResult<Booking>(),
  submitCancellation: defineOperation(
    'customer',
    z.object({ bookingId: documentIdSchema, expectedFeeCents: centsSchema }),
  ).withResult<Booking>(),

  confirmPayInPerson: defineOperation(
    'agent',
    bookingTargetSchema,
  ).withResult<Booking>(),
  advanceRide: defineOperation(
    'agent',
    bookingTargetSchema.extend({ status: z.enum(RIDE_STATUSES) }),
  ).withResult<Booking>(),
  handOverRental: defineOperation(
    'agent',
    bookingTargetSchema.extend({
      odometerKm: odometerKmSchema,
      depositMethod: z.enum(['saved_card', 'desk']),
      isContractSignedOnPaper: z.boolean(),
    }),
  ).withResult<Booking>(),
  returnRental: defineOperation(
    'agent',
    bookingTargetSchema.extend({
      odometerKm: odometerKmSchema,
      charges: z.array(manualChargeSchema).max(MAX_RETURN_CHARGE_COUNT),
    }),
  ).withResult<Booking>(),
  addLaterCharge: defineOperation(
    'agent',
    bookingTargetSchema.extend({ charge: manualChargeSchema }),
  ).withResult<Booking>(),
  recordNoShow: defineOperation(
    'agent',
    bookingTargetSchema,
  ).withResult<Booking>(),
  cancelAsAgent: defineOperation(
    'agent',
    bookingTargetSchema,
  ).withResult<Booking>(),
  refundCharge: defineOperation(
    'agent',
    bookingTargetSchema.extend({
      settlementId: documentIdSchema,
      amountCents: centsSchema.min(1),
    }),
  ).withResult<Booking>(),
  settleOwedAmount: defineOperation(
    'agent',
    bookingTargetSchema.extend({ resolution: z.enum(['paid', 'waived']) }),
  ).withResult<Booking>(),
  retryPaymentStep: defineOperation(
    'agent',
    bookingTargetSchema,
  ).withResult<Booking>(),
  recordManualRefund: defineOperation(
    'agent',
    bookingTargetSchema.extend({ refundId: documentIdSchema }),
  ).withResult<Booking>(),
};

export const BOOKING_ERROR_CODES = {
  customer: [
    'action_not_allowed',
    'cancellation_fee_changed',
    'identity_required',
    'pay_in_person_blocked',
    'pay_in_person_unavailable',
    'payment_expired',
    'price_changed',
    'quote_already_used',
    'quote_expired',
    'saved_card_missing',
    'sold_out',
    'too_many_payment_attempts',
    'too_many_pending_bookings',
  ],
  agent: [
    'booking_changed',
    'contract_not_signed',
    'deposit_declined',
    'deposit_pending',
    'odometer_below_handover',
    'refund_too_large',
  ],
} as const;
