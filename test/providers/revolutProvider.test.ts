import { generateKeyPairSync, verify } from 'node:crypto';

import { DAY_MS } from '@corsia/domain';

import { createRevolutProvider } from '../../functions/src/providers/revolut/createRevolutProvider';
import { NOW_MS } from '../factories/time';
import { createRevolutHarness } from './support/paymentHarnesses';

let harness;
let provider;
let server;

beforeEach(async () => {
  harness = await createRevolutHarness();
  ({ provider, server } = harness);
});

afterEach(() => harness.stop());

function findRequest(route) {
  return server.requests.findLast(request => request.route === route);
}

describe('requests', () => {
  test('names the API version', () => {
    expect(
      findRequest('post /api/customers').headers['revolut-api-version'],
    ).toBe('2026-10-06');
  });

  test('creates a rental order for manual capture, with its industry data', async () => {
    await harness.createIntent({
      rentalPeriod: { pickupAt: NOW_MS, returnAt: NOW_MS + 3 * DAY_MS },
    });

    expect(findRequest('post /api/orders').body).toEqual({
      amount: 14_400,
      currency: 'EUR',
      description: 'Corsia K7M2QX',
      customer: { id: harness.customerId },
      capture_mode: 'manual',
      authorisation_type: 'final',
      expire_pending_after: 'PT15M',
      merchant_order_data: { reference: 'booking-1_payment-1' },
      metadata: { userId: 'customer-1', bookingId: 'booking-1' },
      industry_data: {
        car_rental: {
          booking_id: 'booking-1',
          pick_up_date: '2027-01-11T08:00:00.000Z',
          drop_off_date: '2027-01-14T08:00:00.000Z',
          refundability: 'partially_refundable',
        },
      },
    });
  });

  test('sends no null metadata value for a card setup', async () => {
    await harness.createIntent({
      purpose: 'card_setup',
      bookingId: null,
      amountCents: 0,
    });

    expect(findRequest('post /api/orders').body.metadata).toEqual({
      userId: 'customer-1',
    });
  });

  test('signs the timestamp, method, path and query when it has a signing key', async () => {
    const { privateKey, publicKey } = generateKeyPairSync('ed25519');
    const signingKey = privateKey.export({ type: 'pkcs8', format: 'pem' });

    await createRevolutProvider({ ...harness.options, signingKey }).findIntent(
      'abc',
    );

    const signature = Buffer.from(
      findRequest('get /api/orders').headers['revolut-api-signature'],
      'base64',
    );
    const message = Buffer.from(
      `${NOW_MS}GET/api/ordersmerchant_order_data_reference=abc`,
    );
    expect(verify(null, message, publicKey, signature)).toBe(true);
  });
});

describe('failures', () => {
  test('reports a timeout as unavailable', async () => {
    const { id } = await harness.createIntent();
    server.failNextRequest({
      route: 'get /api/orders/:id',
      timing: 'before',
      status: 'no_reply',
    });

    const status = createRevolutProvider({
      ...harness.options,
      timeoutMs: 50,
    }).getStatus(id);

    await expect(status).rejects.toMatchObject({ kind: 'unavailable' });
  });

  test.each([401, 409, 429, 503])(
    'does not fail a refund on status %i',
    async status => {
      const { id } = await harness.captureIntent();
      server.failNextRequest({
        route: 'post /api/orders/:id/refund',
        timing: 'before',
        status,
      });

      await expect(
        provider.refundPayment(id, { reference: 'refund-1', amountCents: 100 }),
      ).rejects.toMatchObject({ kind: 'unavailable' });
    },
  );

  test('reports the refund that exists behind a refusal', async () => {
    const { id } = await harness.captureIntent();
    server.failNextRequest({
      route: 'post /api/orders/:id/refund',
      timing: 'after',
      status: 400,
    });

    expect(
      (
        await provider.refundPayment(id, {
          reference: 'refund-1',
          amountCents: 100,
        })
      ).state,
    ).toBe('completed');
  });
});

describe('responses', () => {
  async function getStatusOf(orderState, payment) {
    const { id } = await harness.payIntent();
    const order = server.orders.get(id);
    order.state = orderState;
    Object.assign(order.payments[0], payment);
    return provider.getStatus(id);
  }

  test.each([
    ['pending', 'a_state_added_later', 'processing'],
    ['processing', 'capture_started', 'processing'],
    ['processing', 'captured', 'captured'],
    ['pending', 'soft_declined', 'declined'],
    ['failed', 'declined', 'cancelled'],
  ])(
    'reads a %s order with a %s payment as %s',
    async (orderState, state, expectedState) => {
      expect((await getStatusOf(orderState, { state })).state).toBe(
        expectedState,
      );
    },
  );

  test('gives no detail for a decline that suggests fraud', async () => {
    const intent = await getStatusOf('pending', {
      state: 'declined',
      decline_reason: 'stolen_card',
    });

    expect(intent.declineReason).toBe('card_declined');
  });

  test('assumes 7 days for an authorization without a deadline', async () => {
    const intent = await getStatusOf('authorised', {
      payment_method: { type: 'revolut_pay_account' },
    });

    expect(intent.captureDeadlineAt).toBe(NOW_MS + 7 * DAY_MS);
  });

  test.each([
    ['processing', 'pending'],
    ['failed', 'failed'],
  ])('reads a %s refund order as %s', async (orderState, expectedState) => {
    const { id } = await harness.captureIntent();
    const refund = await provider.refundPayment(id, {
      reference: 'refund-1',
      amountCents: 100,
    });
    server.orders.get(refund.id).state = orderState;

    expect((await provider.getRefund(refund.id)).state).toBe(expectedState);
  });

  test('lists no saved payment method other than cards', async () => {
    server.customers.get(harness.customerId).cards.push({
      id: 'account-1',
      type: 'revolut_pay',
      created_at: '2027-01-01T00:00:00Z',
    });

    expect(await provider.listSavedCards(harness.customerId)).toEqual([]);
  });
});
