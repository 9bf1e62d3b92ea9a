import { formatCardBrand, type Language } from '@corsia/domain';
import escapeHtml from 'escape-html';

import type { PaymentFormRequest } from '../../../functions/src/providers/paymentProvider';
import { getSubmitLabel } from '../../../functions/src/wallet/paymentPage/renderPage';
import type { FakeIntent } from './store';
import { TEST_CARDS, type TestCardName } from './testCards';

const ENGLISH = {
  testMode: 'Test mode: no real money moves',
  chooseCard: 'Choose a test card',
  cards: {
    succeeds: 'Is approved',
    challenged: 'Asks for 3-D Secure',
    declined: 'Has insufficient funds',
    expired: 'Has expired',
  },
  challengeHeading: 'Confirm with your bank',
  challengeMessage: 'Your bank wants to be sure that it’s you.',
  walletMessage: 'On a phone, this step opens',
  approve: 'Approve',
  decline: 'Decline',
};

export const FAKE_FORM_COPY: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  it: {
    testMode: 'Modalità di prova: nessun addebito reale',
    chooseCard: 'Scegli una carta di prova',
    cards: {
      succeeds: 'Viene approvata',
      challenged: 'Richiede il 3-D Secure',
      declined: 'Ha fondi insufficienti',
      expired: 'È scaduta',
    },
    challengeHeading: 'Conferma con la tua banca',
    challengeMessage: 'La tua banca vuole verificare che sia davvero tu.',
    walletMessage: 'Sul telefono questo passaggio apre',
    approve: 'Approva',
    decline: 'Rifiuta',
  },
};

const WALLET_NAMES = { apple_pay: 'Apple Pay', revolut_pay: 'Revolut Pay' };

const STYLESHEET = `
.test-mode { align-self: flex-start; padding: 4px 10px; border-radius: 99px; background: var(--primary-container); color: var(--primary); font-size: 12px; font-weight: 600; }
fieldset { padding: 0; border: 0; }
legend { padding: 0 0 8px; font-weight: 600; }
.options { border: 1px solid var(--border); border-radius: 20px; overflow: hidden; }
.option { display: flex; align-items: center; gap: 12px; padding: 10px 16px; }
.option + .option { border-top: 1px solid var(--border); }
.option:has(:checked) { background: var(--primary-container); }
.option > span { flex: 1; display: grid; font-weight: 500; }
.option .note { font-weight: 400; }
.option input { width: 22px; height: 22px; accent-color: var(--primary); }
.panel { padding: 24px 16px; gap: 6px; border: 1px solid var(--border); border-radius: 20px; }
.panel svg { width: 64px; height: 64px; margin-bottom: 6px; padding: 16px; border-radius: 50%; background: var(--primary-container); fill: none; stroke: var(--primary); stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
.button.decline { background: var(--error-container); color: var(--error); }
`;

function renderCardChoice(
  intent: FakeIntent,
  request: PaymentFormRequest,
): string {
  const copy = FAKE_FORM_COPY[request.language];
  const options = (Object.keys(TEST_CARDS) as TestCardName[]).map(name => {
    const { brand, number } = TEST_CARDS[name];
    return `<label class="option">
<span>${formatCardBrand(brand)} •••• ${number.slice(-4)} <span class="note">${copy.cards[name]}</span></span>
<input type="radio" name="cardName" value="${name}"${name === 'succeeds' ? ' checked' : ''}>
</label>`;
  });
  return `<fieldset><legend>${copy.chooseCard}</legend><div class="options">${options.join('')}</div></fieldset>
<button class="button" name="action" value="${request.shouldSaveCard ? 'pay_and_save' : 'pay'}">${getSubmitLabel(request, intent.amountCents)}</button>`;
}

function renderApproval(
  language: Language,
  heading: string,
  message: string,
): string {
  const copy = FAKE_FORM_COPY[language];
  return `<div class="stack centered panel">
<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 2l8 3v6c0 5-3.4 9.3-8 11-4.6-1.7-8-6-8-11V5zM8.5 12l2.5 2.5 4.5-5"/></svg>
<h2>${heading}</h2><p class="note">${message}</p>
</div>
<button class="button" name="action" value="approve">${copy.approve}</button>
<button class="button decline" name="action" value="decline">${copy.decline}</button>`;
}

function renderStep(intent: FakeIntent, request: PaymentFormRequest): string {
  const { language, method } = request;
  const copy = FAKE_FORM_COPY[language];
  if (intent.state === 'requires_action') {
    return renderApproval(
      language,
      copy.challengeHeading,
      copy.challengeMessage,
    );
  }
  return method === 'card'
    ? renderCardChoice(intent, request)
    : renderApproval(
        language,
        WALLET_NAMES[method],
        `${copy.walletMessage} ${WALLET_NAMES[method]}.`,
      );
}

/** The form posts to the development function `fakePaymentGateway`, which stands in for the card network. */
export function renderFakeForm(
  intent: FakeIntent,
  request: PaymentFormRequest,
): string {
  return `<style>${STYLESHEET}</style>
<form method="post" action="fakePaymentGateway?${escapeHtml(request.pageUrl.split('?')[1])}">
<input type="hidden" name="intentId" value="${intent.id}">
<p class="test-mode">${FAKE_FORM_COPY[request.language].testMode}</p>
${renderStep(intent, request)}
</form>`;
}
