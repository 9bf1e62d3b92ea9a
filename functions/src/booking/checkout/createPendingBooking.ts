import {
  type Booking,
  getFreeCancellationEndsAt,
  MINUTE_MS,
  PAYMENT_WINDOW_MINUTES,
} from '@corsia/domain';

import { copyCustomerContact } from '../../account/customerContact';
import { createCustomerOrigin } from '../state/transitions';
import type { CheckoutScope, TripFields } from './checkoutScope';

/** A booking in `pending_payment` that has no payment attempt yet. */
export function createPendingBooking(
  { bookingId, user, nowMs }: CheckoutScope,
  trip: TripFields,
  details: Pick<
    Booking,
    | 'reference'
    | 'requestId'
    | 'language'
    | 'discountCents'
    | 'discountCode'
    | 'pointsRedeemed'
  >,
): Booking {
  return {
    ...trip,
    ...details,
    id: bookingId,
    userId: user.id,
    customer: copyCustomerContact(user),
    status: 'pending_payment',
    statusHistory: [
      { ...createCustomerOrigin(nowMs), status: 'pending_payment' },
    ],
    revision: 1,
    createdAt: nowMs,
    freeCancellationEndsAt: getFreeCancellationEndsAt(trip.pickupAt),
    paymentExpiresAt: nowMs + PAYMENT_WINDOW_MINUTES * MINUTE_MS,

    paymentMethod: 'card',
    card: null,
    paymentPageUrl: null,
    declineReason: null,
    retryRequestIds: [],
    payments: [],
    tripPaymentId: null,
    paymentFailureCount: 0,
    lateAuthorizationCents: null,
    refunds: [],
    settlements: [],
    owedItems: [],
    contractId: null,
    invoiceId: null,
    cancelledAt: null,
    cancellationReason: null,
    feeCents: 0,

    isActive: true,
    isCancelledForFree: false,
    paymentStatus: 'unpaid',
    pendingPaymentAction: null,
    nextReconciliationAt: null,
    attentionReason: null,
    hasUnpaidFee: false,
    hasPendingRefund: false,
    pointsEarned: 0,
    pointsReturned: 0,
    inviterPoints: 0,
  };
}
