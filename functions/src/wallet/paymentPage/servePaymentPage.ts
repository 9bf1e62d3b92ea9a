import * as z from 'zod';

import type { HttpEndpoint } from '../../core/feature';
import type {
  PaymentFormRequest,
  PaymentIntent,
} from '../../providers/paymentProvider';
import { applyProviderChanges } from '../applyProviderChanges';
import { createPaymentPageUrl, readPaymentSession } from '../paymentSession';
import { type Outcome, renderFormPage, renderOutcomePage } from './renderPage';

const querySchema = z.object({
  session: z.string().catch(''),
  theme: z.enum(['light', 'dark']).catch('light'),
});

/** `null` while the intent waits for the customer. */
function getOutcome({ state, amountCents }: PaymentIntent): Outcome | null {
  switch (state) {
    case 'pending':
    case 'requires_action':
      return null;
    case 'authorized':
    case 'captured':
      return amountCents === 0 ? 'saved' : 'paid';
    case 'cancelled':
      return 'expired';
    case 'declined':
    case 'processing':
      return state;
  }
}

/**
 * Shows the provider's form, which opens this page again when it is finished. That second request
 * updates the booking and the saved cards, so the app does not wait for the webhook.
 */
export const servePaymentPage: HttpEndpoint = async (
  context,
  request,
  response,
) => {
  const { paymentProvider, settings } = context;
  const { session: token, theme } = querySchema.parse(request.query);
  const session = readPaymentSession(settings, token);
  if (!session) {
    response.status(400).send('session is missing or has a wrong signature');
    return;
  }

  const formRequest: PaymentFormRequest = {
    ...session,
    theme,
    pageUrl: `${createPaymentPageUrl(settings, session)}&theme=${theme}`,
  };
  response.set({
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'strict-origin',
  });

  const intent = await paymentProvider.getStatus(session.intentId);
  const outcome = getOutcome(intent);
  if (outcome) {
    await applyProviderChanges(context, intent);
    response.send(
      renderOutcomePage(formRequest, outcome, intent.declineReason),
    );
  } else {
    const formHtml = await paymentProvider.renderPaymentForm(formRequest);
    response.send(renderFormPage(formRequest, intent.amountCents, formHtml));
  }
};
