import type { HttpEndpoint } from '../core/feature';
import type { WebhookRequest } from '../providers/paymentProvider';
import { applyProviderChanges } from './applyProviderChanges';

/** Deliveries repeat and are unordered, so the event only says which payment to read again. */
export const receivePaymentWebhook: HttpEndpoint = async (
  context,
  request,
  response,
) => {
  const webhook: WebhookRequest = {
    getHeader: name => request.get(name),
    rawBody: request.method === 'POST' ? request.rawBody.toString() : '',
  };
  if (!context.paymentProvider.isWebhookAuthentic(webhook)) {
    response.status(401).send('the signature is missing, wrong or expired');
    return;
  }

  const subject = await context.paymentProvider.findWebhookSubject(webhook);
  if (subject) {
    await applyProviderChanges(context, subject);
  }
  response.status(204).end();
};
