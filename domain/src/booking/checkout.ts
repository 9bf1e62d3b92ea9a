import * as z from 'zod';

import { discountCodeSchema } from '../club/discountCode';
import { centsSchema } from '../money';
import { rentalSearchSchema } from '../rental';
import {
  createOptionalTextSchema,
  documentIdSchema,
  languageSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  requestIdSchema,
} from '../text';
import { VEHICLE_CLASSES } from '../transfer/models';

export const PAYMENT_WINDOW_MINUTES = 15;
export const MAX_PENDING_BOOKING_COUNT = 3;

const MAX_EXTRA_COUNT = 20;

export const paymentChoiceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('saved_card'), savedCardId: documentIdSchema }),
  z.object({ kind: z.literal('new_card'), shouldSaveCard: z.boolean() }),
  z.object({ kind: z.enum(['apple_pay', 'revolut_pay', 'in_person']) }),
]);
export type PaymentChoice = z.infer<typeof paymentChoiceSchema>;

export const driverDetailsSchema = z.object({
  passengerName: createOptionalTextSchema(MAX_NAME_LENGTH),
  driverNote: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

const tripSelectionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('rental'),
    search: rentalSearchSchema,
    vehicleId: documentIdSchema,
    extraIds: z.array(documentIdSchema).max(MAX_EXTRA_COUNT),
  }),
  driverDetailsSchema.extend({
    type: z.literal('transfer'),
    quoteId: documentIdSchema,
    vehicleClass: z.enum(VEHICLE_CLASSES),
  }),
]);

export const checkoutSchema = z.object({
  requestId: requestIdSchema,
  trip: tripSelectionSchema,
  payment: paymentChoiceSchema,
  shouldRedeemPoints: z.boolean(),
  discountCode: discountCodeSchema.nullish(),
  /** The amount payable that the customer saw. A different amount is refused. */
  expectedPayableCents: centsSchema,
  language: languageSchema,
});
export type Checkout = z.output<typeof checkoutSchema>;
