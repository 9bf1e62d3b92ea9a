import escapeHtml from 'escape-html';

import { PAYMENT_PAGE_COPY } from '../../wallet/paymentPage/copy';
import {
  APP_RETURN_URL,
  getSubmitLabel,
} from '../../wallet/paymentPage/renderPage';
import type { PaymentFormRequest } from '../paymentProvider';
import { findLatestPayment } from './convertOrder';
import { CURRENCY } from './requestBodies';
import type { Order } from './schemas';
import { WIDGET_SCRIPTS } from './widgetScripts';

export interface WidgetOptions {
  apiOrigin: string;
  publicKey: string;
}

const ERROR_HTML = '<p id="error" class="error" role="alert"></p>';

function selectWidget(
  order: Order,
  request: PaymentFormRequest,
): { html: string; script: string } {
  const copy = PAYMENT_PAGE_COPY[request.language];
  const challenge = findLatestPayment(order)?.authentication_challenge;

  if (challenge?.acs_url) {
    return {
      html: `<iframe class="challenge" title="${copy.challenge}" src="${escapeHtml(challenge.acs_url)}"></iframe>${ERROR_HTML}`,
      script: WIDGET_SCRIPTS.challenge,
    };
  }
  if (challenge?.fingerprint_html) {
    const frameHtml = Buffer.from(
      challenge.fingerprint_html,
      'base64',
    ).toString();
    return {
      html: `<iframe id="fingerprint" hidden srcdoc="${escapeHtml(frameHtml)}"></iframe>
<p class="centered" role="status">${copy.outcomes.processing.heading}</p>${ERROR_HTML}`,
      script: WIDGET_SCRIPTS.fingerprint,
    };
  }
  if (request.method !== 'card') {
    return {
      html: `<div id="target"></div>${ERROR_HTML}`,
      script: WIDGET_SCRIPTS[request.method],
    };
  }
  return {
    html: `<form>
<label class="label">${copy.cardholderName}<input class="field" name="cardholder" autocomplete="cc-name" required></label>
<div class="label" role="group" aria-label="${copy.cardDetails}">${copy.cardDetails}<div id="target" class="field"></div></div>
${ERROR_HTML}
<button class="button" disabled>${getSubmitLabel(request, order.amount)}</button>
</form>`,
    script: WIDGET_SCRIPTS.card,
  };
}

/** Revolut's widget takes the card number inside its own frame, so it never reaches this page. */
export function renderRevolutForm(
  order: Order,
  request: PaymentFormRequest,
  { apiOrigin, publicKey }: WidgetOptions,
): string {
  const { html, script } = selectWidget(order, request);
  const config = {
    publicToken: publicKey,
    orderToken: order.token,
    amount: order.amount,
    currency: CURRENCY,
    email: order.customer?.email,
    savePaymentMethodFor: request.shouldSaveCard ? 'merchant' : undefined,
    locale: request.language,
    theme: request.theme,
    pageUrl: request.pageUrl,
    appReturnUrl: APP_RETURN_URL,
    unavailableMessage: PAYMENT_PAGE_COPY[request.language].methodUnavailable,
  };

  return `<div id="widget" class="stack" data-config="${escapeHtml(JSON.stringify(config))}">${html}</div>
<script src="${apiOrigin}/embed.js"></script>
<script type="module">${script}</script>`;
}
