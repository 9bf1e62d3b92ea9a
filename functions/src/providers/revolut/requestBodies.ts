import { getRomeOffsetMs, MINUTE_MS } from '@corsia/domain';

import type { IntentRequest, SavedCardCharge } from '../paymentProvider';

export const CURRENCY = 'EUR';

/** The server makes the call and the challenge opens in the app's sheet, so this describes a typical phone. */
const PHONE_ENVIRONMENT = {
  type: 'browser',
  color_depth: 24,
  screen_width: 390,
  screen_height: 844,
  java_enabled: false,
  challenge_window_width: 350,
};

export function buildOrderBody(request: IntentRequest): object {
  const { userId, bookingId, purpose, rentalPeriod } = request;
  return {
    amount: request.amountCents,
    currency: CURRENCY,
    description: request.description,
    customer: { id: request.providerCustomerId },
    capture_mode: purpose === 'card_setup' ? 'automatic' : 'manual',
    authorisation_type: purpose === 'deposit' ? 'pre_authorisation' : 'final',
    expire_pending_after: `PT${Math.max(1, Math.ceil(request.expiresInMs / MINUTE_MS))}M`,
    merchant_order_data: { reference: request.reference },
    metadata: { userId, ...(bookingId && { bookingId }) },
    ...(rentalPeriod && {
      industry_data: {
        car_rental: {
          booking_id: bookingId,
          pick_up_date: new Date(rentalPeriod.pickupAt).toISOString(),
          drop_off_date: new Date(rentalPeriod.returnAt).toISOString(),
          refundability: 'partially_refundable',
        },
      },
    }),
  };
}

export function buildSavedCardPaymentBody(
  { providerRef, initiator }: SavedCardCharge,
  nowMs: number,
): object {
  return {
    saved_payment_method: {
      type: 'card',
      id: providerRef,
      initiator,
      ...(initiator === 'customer' && {
        environment: {
          ...PHONE_ENVIRONMENT,
          time_zone_utc_offset: getRomeOffsetMs(nowMs) / MINUTE_MS,
        },
      }),
    },
  };
}
