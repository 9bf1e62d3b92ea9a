import { MINUTE_MS } from '@corsia/domain';

import { computeKeyedHash, isSameSecret } from '../../core/signing';
import type { PaymentSubject, WebhookRequest } from '../paymentProvider';
import type { SendRequest } from './client';
import { fetchOrder } from './orders';
import { webhookEventSchema } from './schemas';

const TIMESTAMP_TOLERANCE_MS = 5 * MINUTE_MS;

/** The header holds several signatures while a signing secret is being rotated. */
export function hasValidSignature(
  { getHeader, rawBody }: WebhookRequest,
  webhookSecret: string,
  nowMs: number,
): boolean {
  const timestamp = getHeader('Revolut-Request-Timestamp') ?? '';
  const isRecent =
    Math.abs(nowMs - Number(timestamp)) <= TIMESTAMP_TOLERANCE_MS;
  const expected = `v1=${computeKeyedHash(webhookSecret, `v1.${timestamp}.${rawBody}`)}`;
  const signatures = getHeader('Revolut-Signature')?.split(',') ?? [];
  return (
    isRecent &&
    signatures.some(signature => isSameSecret(signature.trim(), expected))
  );
}

export async function findEventSubject(
  sendRequest: SendRequest,
  { rawBody }: WebhookRequest,
): Promise<PaymentSubject | null> {
  const { order_id: orderId } = webhookEventSchema.parse(JSON.parse(rawBody));
  if (!orderId) {
    return null;
  }
  const order = await fetchOrder(sendRequest, orderId);
  // A refund is an order of its own, which points to the order that it refunds.
  const { metadata } = order.related_order_id
    ? await fetchOrder(sendRequest, order.related_order_id)
    : order;
  return metadata?.userId
    ? { userId: metadata.userId, bookingId: metadata.bookingId ?? null }
    : null;
}
