import { createHmac } from 'node:crypto';

import { MINUTE_MS } from '@corsia/domain';

import { NOW_MS } from '../factories/time';
import {
  createRevolutHarness,
  WEBHOOK_SECRET,
} from './support/paymentHarnesses';

let harness;
let provider;

beforeEach(async () => {
  harness = await createRevolutHarness();
  provider = harness.provider;
});

afterEach(() => harness.stop());

const signBody = (timestamp, body, secret) =>
  `v1=${createHmac('sha256', secret).update(`v1.${timestamp}.${body}`).digest('hex')}`;

function createWebhook({
  event = {},
  timestamp = NOW_MS,
  secrets = [WEBHOOK_SECRET],
} = {}) {
  const rawBody = JSON.stringify({ event: 'ORDER_AUTHORISED', ...event });
  const headers = {
    'Revolut-Request-Timestamp': String(timestamp),
    'Revolut-Signature': secrets
      .map(secret => signBody(timestamp, rawBody, secret))
      .join(','),
  };
  return { rawBody, getHeader: name => headers[name] };
}

test.each([
  ['a current signature', {}, true],
  [
    'one valid signature of two',
    { secrets: ['old-secret', WEBHOOK_SECRET] },
    true,
  ],
  ['a timestamp of 5 minutes ago', { timestamp: NOW_MS - 5 * MINUTE_MS }, true],
  [
    'a timestamp of 6 minutes ago',
    { timestamp: NOW_MS - 6 * MINUTE_MS },
    false,
  ],
  ['another secret', { secrets: ['other-secret'] }, false],
  ['no signature', { secrets: [] }, false],
])(
  'checks the authenticity of a delivery with %s',
  (_case, options, isAuthentic) => {
    expect(provider.isWebhookAuthentic(createWebhook(options))).toBe(
      isAuthentic,
    );
  },
);

test('refuses a body that was changed after signing', () => {
  expect(
    provider.isWebhookAuthentic({ ...createWebhook(), rawBody: '{}' }),
  ).toBe(false);
});

test('finds the booking of a refund through the refunded order', async () => {
  const { id } = await harness.captureIntent();
  const refund = await provider.refundPayment(id, {
    reference: 'refund-1',
    amountCents: 100,
  });

  const subject = await provider.findWebhookSubject(
    createWebhook({ event: { order_id: refund.id } }),
  );

  expect(subject).toEqual({ userId: 'customer-1', bookingId: 'booking-1' });
});

test('ignores an event without an order', async () => {
  expect(
    await provider.findWebhookSubject(
      createWebhook({ event: { event: 'PAYOUT_COMPLETED' } }),
    ),
  ).toBeNull();
});
