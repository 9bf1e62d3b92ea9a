import {
  CHAT_CLOSING_HOUR,
  CHAT_OPENING_HOUR,
  FREE_CANCELLATION_HOURS,
  LATE_CANCELLATION_PERCENT,
  PAYMENT_WINDOW_MINUTES,
} from '@corsia/domain';

import type { LegalDocument } from './legalDocument';

export const TERMS_OF_SERVICE: LegalDocument = {
  en: [
    {
      heading: 'Who we are',
      paragraphs: [
        'Corsia offers car rental, chauffeur transfers, minibus hire and car subscriptions in Italy. Your agreement is with the company whose name, address and VAT number appear on every email, contract and invoice that we send you.',
        'These terms cover the app. Each booking also has its own contract, which you can read in the app.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'You must be at least 18 and give your real name and a phone number on which we can reach you. Keep your password and the codes that we email you to yourself.',
        'To rent a car we must first verify your identity and a driving licence that is valid until the return. To pay for a transfer in person we must verify your identity.',
      ],
    },
    {
      heading: 'Prices and payment',
      paragraphs: [
        'Prices are in euros and include VAT. The total that you confirm is the price of the trip, and a transfer’s price does not change with traffic or a delayed flight.',
        `We reserve the amount when you book, and charge it when the trip ends, or earlier if your bank’s authorisation would lapse first. Checkout tells you which. A booking that is not paid within ${PAYMENT_WINDOW_MINUTES} minutes is cancelled.`,
      ],
    },
    {
      heading: 'Rentals',
      paragraphs: [
        'We hold the deposit shown with the car when you collect it. Extra kilometres, missing fuel, damage, a late return and fines are charged separately, each with its reason and its invoice. We release the rest of the deposit after the return.',
      ],
    },
    {
      heading: 'Changes and cancellations',
      paragraphs: [
        `You can cancel for free until ${FREE_CANCELLATION_HOURS} hours before pickup. After that we charge ${LATE_CANCELLATION_PERCENT}% of the amount payable, and all of it if you do not show up. If we cancel, you pay nothing.`,
        'If your flight is cancelled, you can move or cancel its transfer for free. The 14-day right of withdrawal does not apply to transport or car rental booked for a specific date.',
      ],
    },
    {
      heading: 'Corsia Club',
      paragraphs: [
        'Points are earned on completed trips and are taken back after a refund. Points and vouchers are personal, cannot be exchanged for cash, and end when you delete your account. You cannot use your own invitation code.',
      ],
    },
    {
      heading: 'Subscriptions and group quotes',
      paragraphs: [
        'A subscription fee in the app is an estimate until our team sends you a quote. Asking for a quote commits you to nothing.',
      ],
    },
    {
      heading: 'Help, complaints and the law',
      paragraphs: [
        `Write to us in Chat, every day from ${CHAT_OPENING_HOUR}:00 to ${CHAT_CLOSING_HOUR}:00 Italy time. You can delete your account in Profile once no booking, fee or refund is open.`,
        'Italian law applies. If you are a consumer, you keep the rights that the law of your home country gives you, and can go to the court where you live. A change to these terms never affects a booking that you have already made.',
      ],
    },
  ],
  it: [
    {
      heading: 'Chi siamo',
      paragraphs: [
        'Corsia offre in Italia noleggio auto, transfer con autista, noleggio di minibus e abbonamenti auto. Il rapporto è con la società di cui trovi ragione sociale, sede e partita IVA in ogni nostra email, contratto e fattura.',
        'Questi termini regolano l’uso dell’app. Ogni prenotazione ha anche un proprio contratto, consultabile nell’app.',
      ],
    },
    {
      heading: 'Il tuo account',
      paragraphs: [
        'Devi avere almeno 18 anni e indicare il tuo vero nome e un numero a cui possiamo contattarti. Non comunicare a nessuno la password né i codici che ti inviamo.',
        'Per noleggiare un’auto dobbiamo prima verificare la tua identità e una patente valida fino alla riconsegna. Per pagare un transfer di persona dobbiamo verificare la tua identità.',
      ],
    },
    {
      heading: 'Prezzi e pagamento',
      paragraphs: [
        'I prezzi sono in euro, IVA inclusa. Il totale che confermi è il prezzo del viaggio, e quello di un transfer non cambia per il traffico o per un volo in ritardo.',
        `Preautorizziamo l’importo alla prenotazione e lo addebitiamo a fine viaggio, o prima se la preautorizzazione sta per scadere: lo vedi prima di confermare. Una prenotazione non pagata entro ${PAYMENT_WINDOW_MINUTES} minuti viene annullata.`,
      ],
    },
    {
      heading: 'Noleggi',
      paragraphs: [
        'Al ritiro blocchiamo il deposito cauzionale indicato per l’auto. Chilometri extra, carburante mancante, danni, ritardi e multe sono addebitati a parte, ciascuno con causale e fattura. Dopo la riconsegna sblocchiamo il resto del deposito.',
      ],
    },
    {
      heading: 'Modifiche e cancellazioni',
      paragraphs: [
        `Puoi cancellare gratis fino a ${FREE_CANCELLATION_HOURS} ore prima del ritiro o della partenza. Dopo addebitiamo il ${LATE_CANCELLATION_PERCENT}% dell’importo dovuto, e l’intero importo se non ti presenti. Se cancelliamo noi, non paghi nulla.`,
        'Se il tuo volo viene cancellato, puoi spostare o cancellare gratis il transfer. Il diritto di recesso di 14 giorni non si applica al trasporto e al noleggio auto prenotati per una data precisa.',
      ],
    },
    {
      heading: 'Corsia Club',
      paragraphs: [
        'I punti maturano sui viaggi completati e vengono stornati in caso di rimborso. Punti e buoni sono personali, non sono convertibili in denaro e decadono se elimini l’account. Non puoi usare il tuo stesso codice invito.',
      ],
    },
    {
      heading: 'Abbonamenti e preventivi per gruppi',
      paragraphs: [
        'Il canone mostrato nell’app è indicativo finché il nostro team non ti invia un preventivo. Richiederlo non comporta alcun impegno.',
      ],
    },
    {
      heading: 'Assistenza, reclami e legge applicabile',
      paragraphs: [
        `Scrivici in Chat, tutti i giorni dalle ${CHAT_OPENING_HOUR}:00 alle ${CHAT_CLOSING_HOUR}:00, ora italiana. Puoi eliminare l’account dal Profilo quando non ci sono prenotazioni, addebiti o rimborsi in sospeso.`,
        'Si applica la legge italiana. Se sei un consumatore conservi i diritti previsti dalla legge del tuo Paese e puoi rivolgerti al foro del luogo in cui risiedi. Le modifiche a questi termini non toccano le prenotazioni già effettuate.',
      ],
    },
  ],
};
