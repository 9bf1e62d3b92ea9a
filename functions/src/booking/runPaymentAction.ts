import {
  type Booking,
  MINUTE_MS,
  type Payment,
  type PaymentAction,
  type Refund,
  sumAmounts,
  type User,
} from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { requireData } from '../core/database';
import type { PaymentIntent } from '../providers/paymentProvider';
import { ensureProviderCustomer } from '../wallet/ensureProviderCustomer';
import { type BookingUpdate, createIntentUpdate } from './providerUpdates';
import { requirePayment } from './state/payments';
import { applyRefundResult, requireRefund } from './state/refunds';

const MIN_INTENT_LIFETIME_MS = 5 * MINUTE_MS;

/** `user` is the booking's customer. A customer's request has it, which saves a read. */
export type PaymentContext = ServerContext & { user?: User };

function requireIntentId({ id, intentId }: Payment): string {
  if (intentId === null) {
    throw new Error(`payment ${id} has no intentId`);
  }
  return intentId;
}

async function createIntent(
  context: PaymentContext,
  booking: Booking,
  payment: Payment,
): Promise<PaymentIntent> {
  const { clock, database, paymentProvider } = context;
  const reference = `${booking.id}_${payment.id}`;
  const earlierIntent =
    booking.paymentFailureCount > 0
      ? await paymentProvider.findIntent(reference)
      : null;
  if (earlierIntent) {
    return earlierIntent;
  }

  const user =
    context.user ??
    requireData(await database.getReference('users', booking.userId).get());
  return paymentProvider.createIntent({
    reference,
    userId: booking.userId,
    bookingId: booking.id,
    providerCustomerId: await ensureProviderCustomer(context, user),
    purpose: payment.purpose,
    amountCents: payment.amountCents,
    method: payment.method,
    description: `Corsia ${booking.reference}`,
    expiresInMs: Math.max(
      MIN_INTENT_LIFETIME_MS,
      (booking.paymentExpiresAt ?? 0) - clock.getNowMs(),
    ),
    rentalPeriod:
      booking.type === 'rental'
        ? { pickupAt: booking.pickupAt, returnAt: booking.returnAt }
        : null,
  });
}

function confirmIntent(
  { paymentProvider }: ServerContext,
  payment: Payment,
): Promise<PaymentIntent> {
  const { id, cardProviderRef, purpose } = payment;
  if (cardProviderRef === null) {
    throw new Error(`payment ${id} has no cardProviderRef`);
  }
  return paymentProvider.confirmIntent(requireIntentId(payment), {
    providerRef: cardProviderRef,
    initiator: purpose === 'trip' ? 'customer' : 'merchant',
  });
}

function runIntentAction(
  context: PaymentContext,
  booking: Booking,
  payment: Payment,
  action: Exclude<PaymentAction, { kind: 'refund' }>,
): Promise<PaymentIntent> {
  const { paymentProvider } = context;
  switch (action.kind) {
    case 'create':
      return createIntent(context, booking, payment);
    case 'confirm':
      return confirmIntent(context, payment);
    case 'void':
      return paymentProvider.cancelIntent(requireIntentId(payment));
    case 'capture':
      return paymentProvider.capturePayment(
        requireIntentId(payment),
        sumAmounts(action.items),
      );
  }
}

async function submitRefund(
  { paymentProvider }: ServerContext,
  { id: bookingId }: Booking,
  payment: Payment,
  refund: Refund,
): Promise<BookingUpdate> {
  const result = await paymentProvider.refundPayment(requireIntentId(payment), {
    reference: `${bookingId}_${refund.id}_${refund.attemptNumber}`,
    amountCents: refund.amountCents,
  });
  return (booking, nowMs) => applyRefundResult(booking, refund, result, nowMs);
}

export async function runPaymentAction(
  context: PaymentContext,
  booking: Booking,
  action: PaymentAction,
): Promise<BookingUpdate> {
  if (action.kind === 'refund') {
    const refund = requireRefund(booking, action.refundId);
    const charge = requirePayment(booking, refund.settlementId);
    return submitRefund(context, booking, charge, refund);
  }
  const payment = requirePayment(booking, action.paymentId);
  const intent = await runIntentAction(context, booking, payment, action);
  return createIntentUpdate(context, payment, intent);
}
