import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { DAY_MS } from '@corsia/domain';
import express from 'express';

export const SECRET_KEY = 'sk_test';

const PAYMENT_BY_CARD_NAME = {
  succeeds: { state: 'authorised' },
  declined: { state: 'declined', decline_reason: 'insufficient_funds' },
  fingerprinted: {
    state: 'authentication_challenge',
    authentication_challenge: {
      type: 'three_ds_fingerprint',
      fingerprint_html: btoa('<form id="device-check"></form>'),
    },
  },
  challenged: {
    state: 'authentication_challenge',
    authentication_challenge: {
      type: 'three_ds',
      acs_url: 'https://bank.test/challenge?a=1&b=2',
    },
  },
};

class HttpError extends Error {
  constructor(status) {
    super(`status ${status}`);
    this.status = status;
  }
}

function refuseUnless(condition, status) {
  if (!condition) {
    throw new HttpError(status);
  }
}

/** The routes of the Merchant API that the provider calls, answering as its OpenAPI file describes. */
function createRoutes({ clock, customers, orders }) {
  const refundsByKey = new Map();
  const formatTime = (offsetMs = 0) =>
    new Date(clock.getNowMs() + offsetMs).toISOString();
  const createTimestamps = () => ({
    created_at: formatTime(),
    updated_at: formatTime(),
  });

  function findRecord(records, id) {
    refuseUnless(records.has(id), 404);
    return records.get(id);
  }

  function createOrder(fields) {
    const order = {
      id: randomUUID(),
      ...createTimestamps(),
      outstanding_amount: fields.amount,
      ...fields,
    };
    orders.set(order.id, order);
    return order;
  }

  return {
    'post /api/orders': ({ body }) =>
      createOrder({
        ...body,
        token: randomUUID(),
        type: 'payment',
        state: 'pending',
      }),

    'get /api/orders': ({ query }) => ({
      orders: [...orders.values()]
        .filter(
          order =>
            order.merchant_order_data.reference ===
            query.merchant_order_data_reference,
        )
        .map(({ payments, ...summary }) => ({
          capture_mode: 'automatic',
          enforce_challenge: 'automatic',
          ...summary,
        })),
    }),

    'get /api/orders/:id': ({ params }) => findRecord(orders, params.id),

    'post /api/orders/:id/payments': ({
      params,
      body: { saved_payment_method: method },
    }) => {
      const order = findRecord(orders, params.id);
      const card = findRecord(customers, order.customer.id).cards.find(
        ({ id }) => id === method.id,
      );
      refuseUnless(card, 404);
      refuseUnless(order.state === 'pending', 422);
      const skipsChallenge =
        card.name === 'challenged' && method.initiator === 'merchant';
      const lifetimeDays =
        order.authorisation_type === 'pre_authorisation' ? 30 : 7;
      const payment = {
        id: randomUUID(),
        ...createTimestamps(),
        amount: order.amount,
        ...PAYMENT_BY_CARD_NAME[skipsChallenge ? 'succeeds' : card.name],
        payment_method: {
          type: 'card',
          card_brand: 'visa',
          card_last_four: '4242',
          capture_deadline: formatTime(lifetimeDays * DAY_MS),
        },
      };
      order.payments = [...(order.payments ?? []), payment];
      order.state = payment.state === 'authorised' ? 'authorised' : 'pending';
      return {
        id: payment.id,
        order_id: order.id,
        state: payment.state,
        payment_method: { type: 'card' },
      };
    },

    'post /api/orders/:id/capture': ({ params, body: { amount } }) => {
      const order = findRecord(orders, params.id);
      const isRepeated = order.state === 'completed' && order.amount === amount;
      refuseUnless(
        isRepeated ||
          (order.state === 'authorised' &&
            amount > 0 &&
            amount <= order.amount),
        422,
      );
      order.payments.at(-1).state = 'captured';
      return Object.assign(order, {
        state: 'completed',
        amount,
        outstanding_amount: 0,
        refunded_amount: order.refunded_amount ?? 0,
      });
    },

    'post /api/orders/:id/cancel': ({ params }) => {
      const order = findRecord(orders, params.id);
      refuseUnless(['pending', 'authorised'].includes(order.state), 422);
      return Object.assign(order, { state: 'cancelled' });
    },

    'post /api/orders/:id/refund': ({
      params,
      body,
      headers: { 'idempotency-key': key },
    }) => {
      if (!key || !refundsByKey.has(key)) {
        const order = findRecord(orders, params.id);
        refuseUnless(
          order.state === 'completed' &&
            order.refunded_amount + body.amount <= order.amount,
          422,
        );
        order.refunded_amount += body.amount;
        refundsByKey.set(
          key,
          createOrder({
            ...body,
            type: 'refund',
            state: 'completed',
            related_order_id: order.id,
          }),
        );
      }
      return refundsByKey.get(key);
    },

    'post /api/customers': ({ body }) => {
      const id = randomUUID();
      customers.set(id, { cards: [] });
      return { id, ...createTimestamps(), ...body };
    },

    'delete /api/customers/:id': ({ params }) =>
      refuseUnless(customers.delete(params.id), 404),

    'get /api/customers/:id/payment-methods': ({ params }) => ({
      payment_methods: findRecord(customers, params.id).cards.map(
        ({ name, ...card }) => card,
      ),
    }),

    'delete /api/customers/:id/payment-methods/:cardId': ({ params }) => {
      const customer = findRecord(customers, params.id);
      refuseUnless(
        customer.cards.some(({ id }) => id === params.cardId),
        404,
      );
      customer.cards = customer.cards.filter(({ id }) => id !== params.cardId);
    },
  };
}

/** A stand-in for Revolut on a loopback port. It shows that the provider agrees with it, not with Revolut. */
export async function startRevolutServer(clock) {
  const state = { clock, customers: new Map(), orders: new Map() };
  const requests = [];
  let fault = null;

  const app = express().use(express.json());
  for (const [route, handleRequest] of Object.entries(createRoutes(state))) {
    const [method, path] = route.split(' ');
    app[method](path, (request, response) => {
      requests.push({
        route,
        url: request.url,
        headers: request.headers,
        body: request.body,
      });
      refuseUnless(
        request.get('Authorization') === `Bearer ${SECRET_KEY}`,
        401,
      );

      const activeFault = fault?.route === route ? fault : null;
      const body =
        activeFault?.timing === 'before' ? undefined : handleRequest(request);
      if (!activeFault) {
        response.status(body ? 200 : 204).json(body);
        return;
      }
      fault = null;
      refuseUnless(activeFault.status === 'no_reply', activeFault.status);
    });
  }
  app.use((error, _request, response, next) =>
    error instanceof HttpError
      ? response
          .status(error.status)
          .json({ code: 'error', timestamp: clock.getNowMs() })
      : next(error),
  );

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    ...state,
    origin: `http://127.0.0.1:${server.address().port}`,
    requests,
    /** The next request to `route` gets `status` or `no_reply`, `before` or `after` it takes effect. */
    failNextRequest: nextFault => {
      fault = nextFault;
    },
    addSavedCard: (customerId, name) => {
      const id = randomUUID();
      const createdAt = new Date(clock.getNowMs()).toISOString();
      const card = {
        id,
        name,
        type: 'card',
        created_at: createdAt,
        brand: 'visa',
        last_four: '4242',
        expiry_month: 8,
        expiry_year: 2039,
      };
      state.customers.get(customerId).cards.push(card);
      return id;
    },
    stop: () => {
      server.closeAllConnections();
      server.close();
    },
  };
}
