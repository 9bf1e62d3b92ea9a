import { z } from 'zod';

import { defineOperation } from '../api/defineOperation';
import { centsSchema } from '../money';
import { documentIdSchema, requestIdSchema } from '../text';
import { checkoutSchema, paymentChoiceSchema } from './checkout';
import type { Booking } from './models';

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
};

export const BOOKING_ERROR_CODES = {
  customer: [
    'cancellation_fee_changed',
    'identity_required',
    'price_changed',
    'sold_out',
  ],
  agent: [],
} as const;
