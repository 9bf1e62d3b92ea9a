import * as z from 'zod';

// The parts of the Merchant API's responses that this provider reads. States stay plain strings,
// because Revolut adds new ones without changing the API version.

const paymentSchema = z.object({
  state: z.string(),
  decline_reason: z.string().optional(),
  created_at: z.string(),
  payment_method: z
    .object({
      card_brand: z.string().optional(),
      card_last_four: z.string().optional(),
      capture_deadline: z.string().optional(),
    })
    .optional(),
  authentication_challenge: z
    .object({
      acs_url: z.string().optional(),
      fingerprint_html: z.string().optional(),
    })
    .optional(),
});
export type OrderPayment = z.infer<typeof paymentSchema>;

export const orderSchema = z.object({
  id: z.string(),
  token: z.string().optional(),
  state: z.string(),
  amount: z.int(),
  outstanding_amount: z.int().default(0),
  customer: z.object({ email: z.string().optional() }).optional(),
  metadata: z
    .object({ userId: z.string().optional(), bookingId: z.string().optional() })
    .optional(),
  related_order_id: z.string().optional(),
  payments: z.array(paymentSchema).default([]),
});
export type Order = z.infer<typeof orderSchema>;

export const resourceSchema = z.object({ id: z.string() });

export const orderListSchema = z.object({ orders: z.array(resourceSchema) });

export const savedCardSchema = z.object({
  id: z.string(),
  type: z.literal('card'),
  created_at: z.string(),
  brand: z.string().default('card'),
  last_four: z.string(),
  expiry_month: z.int(),
  expiry_year: z.int(),
});

export const paymentMethodListSchema = z.object({
  payment_methods: z.array(z.unknown()),
});

export const webhookEventSchema = z.object({ order_id: z.string().optional() });
