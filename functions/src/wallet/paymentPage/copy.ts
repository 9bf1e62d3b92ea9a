import type { DeclineReason, Language } from '@corsia/domain';

const ENGLISH = {
  title: 'Secure payment',
  amount: 'Amount',
  saveCardHeading: 'Add a card',
  saveCardNote: 'Your bank may ask you to confirm. Nothing is charged.',
  willSaveCard:
    'We’ll save this card for one-tap payments and rental deposits.',
  privacyNote:
    'Your card details go straight to our payment provider. Corsia never sees them.',
  cardholderName: 'Name on card',
  cardDetails: 'Card details',
  pay: 'Pay',
  saveCard: 'Save card',
  challenge: 'Your bank’s security check',
  methodUnavailable:
    'This payment method isn’t available right now. Close this page and choose another.',
  outcomes: {
    paid: {
      heading: 'Payment approved',
      message: 'You can go back to your booking.',
    },
    saved: { heading: 'Card saved', message: 'It’s ready for your next trip.' },
    processing: {
      heading: 'Checking with your bank',
      message: 'This usually takes a few seconds.',
    },
    declined: {
      heading: 'Your bank declined the card',
      message: 'Nothing was charged. Close this page and try another card.',
    },
    expired: {
      heading: 'This page has expired',
      message: 'Nothing was charged. Close it and start again.',
    },
  },
  declineReasons: {
    insufficient_funds: 'There isn’t enough money available.',
    card_expired: 'The card has expired.',
    invalid_card: 'The card details aren’t right.',
    authentication_failed: 'The security check wasn’t completed.',
    limit_exceeded: 'The payment is over the card’s limit.',
    card_declined: 'The bank didn’t authorise it.',
  } satisfies Record<DeclineReason, string>,
  openApp: 'Back to Corsia',
};

export type PaymentPageCopy = typeof ENGLISH;

export const PAYMENT_PAGE_COPY: Record<Language, PaymentPageCopy> = {
  en: ENGLISH,
  it: {
    title: 'Pagamento sicuro',
    amount: 'Importo',
    saveCardHeading: 'Aggiungi una carta',
    saveCardNote:
      'La tua banca potrebbe chiederti una conferma. Non addebitiamo nulla.',
    willSaveCard:
      'Salveremo la carta per pagare con un tocco e per le cauzioni dei noleggi.',
    privacyNote:
      'I dati della carta vanno direttamente al gestore dei pagamenti. Corsia non li vede mai.',
    cardholderName: 'Intestatario della carta',
    cardDetails: 'Dati della carta',
    pay: 'Paga',
    saveCard: 'Salva la carta',
    challenge: 'Verifica di sicurezza della tua banca',
    methodUnavailable:
      'Questo metodo di pagamento non è disponibile al momento. Chiudi la pagina e scegline un altro.',
    outcomes: {
      paid: {
        heading: 'Pagamento approvato',
        message: 'Puoi tornare alla tua prenotazione.',
      },
      saved: {
        heading: 'Carta salvata',
        message: 'È pronta per il tuo prossimo viaggio.',
      },
      processing: {
        heading: 'Verifica in corso',
        message: 'Di solito la banca risponde in pochi secondi.',
      },
      declined: {
        heading: 'La banca ha rifiutato la carta',
        message:
          'Non ti abbiamo addebitato nulla. Chiudi la pagina e prova con un’altra carta.',
      },
      expired: {
        heading: 'Questa pagina è scaduta',
        message: 'Non ti abbiamo addebitato nulla. Chiudila e ricomincia.',
      },
    },
    declineReasons: {
      insufficient_funds: 'I fondi non sono sufficienti.',
      card_expired: 'La carta è scaduta.',
      invalid_card: 'I dati della carta non sono corretti.',
      authentication_failed: 'La verifica di sicurezza non è stata completata.',
      limit_exceeded: 'L’importo supera il massimale della carta.',
      card_declined: 'La banca non ha autorizzato l’operazione.',
    },
    openApp: 'Torna a Corsia',
  },
};
