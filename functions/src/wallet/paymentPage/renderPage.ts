import { type DeclineReason, formatAmount } from '@corsia/domain';

import type { PaymentFormRequest } from '../../providers/paymentProvider';
import { PAYMENT_PAGE_COPY, type PaymentPageCopy } from './copy';
import { STYLESHEET } from './stylesheet';

export const APP_RETURN_URL = 'corsia://payment-return';
const REFRESH_SECONDS = 2;

export type Outcome = keyof PaymentPageCopy['outcomes'];
type PageOptions = Pick<PaymentFormRequest, 'language' | 'theme' | 'method'>;

const TICK_PATH = 'M4 13l5 5L20 6';
const CLOCK_PATH = 'M12 7v5l3 2M2 12a10 10 0 1 0 20 0a10 10 0 1 0-20 0';
const ICON_PATHS: Record<Outcome, string> = {
  paid: TICK_PATH,
  saved: TICK_PATH,
  processing: CLOCK_PATH,
  declined: 'M6 6l12 12M18 6L6 18',
  expired: CLOCK_PATH,
};

function renderDocument(
  { language, theme }: PageOptions,
  content: string,
  head = '',
): string {
  return `<!doctype html>
<html lang="${language}" class="${theme}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${PAYMENT_PAGE_COPY[language].title}</title>
<style>${STYLESHEET}</style>
${head}
</head>
<body><main>${content}</main></body>
</html>`;
}

export function renderFormPage(
  request: PaymentFormRequest,
  amountCents: number,
  formHtml: string,
): string {
  const copy = PAYMENT_PAGE_COPY[request.language];
  const summary =
    amountCents === 0
      ? `<h1>${copy.saveCardHeading}</h1><p class="note">${copy.saveCardNote}</p>`
      : `<p class="note">${copy.amount}</p><h1 class="amount">${formatAmount(amountCents, request.language)}</h1>`;
  const notes = [
    request.shouldSaveCard && copy.willSaveCard,
    request.method === 'card' && copy.privacyNote,
  ].filter(Boolean);

  return renderDocument(
    request,
    `<div class="summary">${summary}</div>${formHtml}<p class="note centered">${notes.join(' ')}</p>`,
  );
}

export function renderOutcomePage(
  options: PageOptions,
  outcome: Outcome,
  declineReason: DeclineReason | null,
): string {
  const copy = PAYMENT_PAGE_COPY[options.language];
  const { heading, message } = copy.outcomes[outcome];
  const reason = declineReason
    ? `<p class="reason">${copy.declineReasons[declineReason]}</p>`
    : '';
  // The Revolut app can send the customer back through the browser instead of the app's sheet.
  const returnLink =
    options.method === 'revolut_pay'
      ? `<a class="button" href="${APP_RETURN_URL}">${copy.openApp}</a>`
      : '';

  return renderDocument(
    options,
    `<div class="stack centered outcome ${outcome}">
<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[outcome]}"/></svg>
<h1>${heading}</h1>${reason}<p>${message}</p>${returnLink}
</div>`,
    outcome === 'processing'
      ? `<meta http-equiv="refresh" content="${REFRESH_SECONDS}">`
      : '',
  );
}

export function getSubmitLabel(
  { language }: PaymentFormRequest,
  amountCents: number,
): string {
  const copy = PAYMENT_PAGE_COPY[language];
  return amountCents === 0
    ? copy.saveCard
    : `${copy.pay} ${formatAmount(amountCents, language)}`;
}
