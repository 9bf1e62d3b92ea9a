import type { Clock } from '@corsia/domain';

import type {
  IntentState,
  PaymentIntent,
  PaymentProvider,
} from '../paymentProvider';
import { RevolutRefusal, type SendRequest } from './client';
import { convertOrderToIntent, convertOrderToRefund } from './convertOrder';
import {
  buildOrderBody,
  buildSavedCardPaymentBody,
  CURRENCY,
} from './requestBodies';
import { type Order, orderListSchema, orderSchema } from './schemas';

type OrderCalls = Pick<
  PaymentProvider,
  | 'createIntent'
  | 'findIntent'
  | 'getStatus'
  | 'confirmIntent'
  | 'capturePayment'
  | 'cancelIntent'
  | 'refundPayment'
  | 'getRefund'
>;

const CANCELLABLE_STATES: IntentState[] = [
  'pending',
  'requires_action',
  'declined',
  'authorized',
];

function getOrderPath(orderId: string, action = ''): string {
  return `/api/orders/${encodeURIComponent(orderId)}${action}`;
}

export async function fetchOrder(
  sendRequest: SendRequest,
  orderId: string,
): Promise<Order> {
  return orderSchema.parse(
    await sendRequest({ method: 'GET', path: getOrderPath(orderId) }),
  );
}

/** For `catch`: resolves to a refusal, so that the caller can read the order to explain it. */
function catchRefusal(error: unknown): RevolutRefusal {
  if (error instanceof RevolutRefusal) {
    return error;
  }
  throw error;
}

export function createOrderCalls(
  sendRequest: SendRequest,
  clock: Clock,
): OrderCalls {
  async function getStatus(intentId: string): Promise<PaymentIntent> {
    return convertOrderToIntent(await fetchOrder(sendRequest, intentId));
  }

  /** The list has summaries only, so the order is fetched after it. */
  async function findOrder(reference: string): Promise<Order | null> {
    const { orders } = orderListSchema.parse(
      await sendRequest({
        method: 'GET',
        path: '/api/orders',
        query: { merchant_order_data_reference: reference },
      }),
    );
    return orders[0] ? fetchOrder(sendRequest, orders[0].id) : null;
  }

  /** A refusal is an error only when the order is in one of the states that allow the action. */
  async function changeOrder(
    intentId: string,
    {
      action,
      body,
      allowedStates,
    }: { action: string; body?: object; allowedStates: IntentState[] },
  ): Promise<PaymentIntent> {
    const response = await sendRequest({
      method: 'POST',
      path: getOrderPath(intentId, action),
      body,
    }).catch(catchRefusal);
    if (!(response instanceof RevolutRefusal)) {
      return convertOrderToIntent(orderSchema.parse(response));
    }
    const intent = await getStatus(intentId);
    if (allowedStates.includes(intent.state)) {
      throw response;
    }
    return intent;
  }

  return {
    getStatus,

    async createIntent(request) {
      const response = await sendRequest({
        method: 'POST',
        path: '/api/orders',
        body: buildOrderBody(request),
      });
      return convertOrderToIntent(orderSchema.parse(response));
    },

    async findIntent(reference) {
      const order = await findOrder(reference);
      return order && convertOrderToIntent(order);
    },

    async confirmIntent(intentId, charge) {
      // Revolut accepts another payment after a decline, so a repeated call has to stop here.
      const current = await getStatus(intentId);
      if (current.state !== 'pending') {
        return current;
      }
      const response = await sendRequest({
        method: 'POST',
        path: getOrderPath(intentId, '/payments'),
        body: buildSavedCardPaymentBody(charge, clock.getNowMs()),
      }).catch(catchRefusal);

      const intent = await getStatus(intentId);
      // A refusal that leaves no payment behind means that the saved card cannot be used.
      return response instanceof RevolutRefusal && intent.state === 'pending'
        ? { ...intent, state: 'declined', declineReason: 'invalid_card' }
        : intent;
    },

    capturePayment: (intentId, amountCents) =>
      changeOrder(intentId, {
        action: '/capture',
        body: { amount: amountCents },
        allowedStates: ['authorized'],
      }),

    cancelIntent: intentId =>
      changeOrder(intentId, {
        action: '/cancel',
        allowedStates: CANCELLABLE_STATES,
      }),

    async refundPayment(intentId, { reference, amountCents }) {
      const response = await sendRequest({
        method: 'POST',
        path: getOrderPath(intentId, '/refund'),
        idempotencyKey: reference,
        body: {
          amount: amountCents,
          currency: CURRENCY,
          merchant_order_data: { reference },
        },
      }).catch(catchRefusal);

      // A refusal can follow a refund that exists: one that the issuer declined, or an earlier attempt.
      const order =
        response instanceof RevolutRefusal
          ? await findOrder(reference)
          : orderSchema.parse(response);
      return order
        ? convertOrderToRefund(order)
        : { id: null, state: 'failed', amountCents };
    },

    getRefund: async refundId =>
      convertOrderToRefund(await fetchOrder(sendRequest, refundId)),
  };
}
