import type { PaymentProvider } from '../paymentProvider';
import { createRevolutClient, type RevolutClientOptions } from './client';
import { createCustomerCalls } from './customers';
import { createOrderCalls, fetchOrder } from './orders';
import { renderRevolutForm, type WidgetOptions } from './renderRevolutForm';
import { findEventSubject, hasValidSignature } from './webhook';

export interface RevolutOptions extends RevolutClientOptions, WidgetOptions {
  webhookSecret: string;
}

/** The Revolut Merchant API. An intent is an order, and a refund is another order. */
export function createRevolutProvider(
  options: RevolutOptions,
): PaymentProvider {
  const { clock, webhookSecret } = options;
  const sendRequest = createRevolutClient(options);

  return {
    ...createOrderCalls(sendRequest, clock),
    ...createCustomerCalls(sendRequest),
    renderPaymentForm: async request =>
      renderRevolutForm(
        await fetchOrder(sendRequest, request.intentId),
        request,
        options,
      ),
    isWebhookAuthentic: request =>
      hasValidSignature(request, webhookSecret, clock.getNowMs()),
    findWebhookSubject: request => findEventSubject(sendRequest, request),
  };
}
