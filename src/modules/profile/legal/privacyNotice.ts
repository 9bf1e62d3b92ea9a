import {
  IDENTITY_PHOTO_RETENTION_DAYS,
  RECORD_RETENTION_YEARS,
} from '@corsia/domain';

import type { LegalDocument } from './legalDocument';

export const PRIVACY_NOTICE: LegalDocument = {
  en: [
    {
      heading: 'Who is responsible',
      paragraphs: [
        'The controller of your data is the company that operates Corsia. Its name and contact details are on every email, contract and invoice that we send you, and you can always reach it in Chat.',
      ],
    },
    {
      heading: 'What we use, and why',
      paragraphs: [
        'To provide your account and trips: your name, email, phone, language, bookings, addresses, flight numbers, messages, points and invitations. Without your contact details we cannot take a booking.',
        'To check who drives our cars and prevent fraud: photos of your ID, face and driving licence, and the licence’s number and expiry date. A member of our team compares them; no decision is automated.',
        'To meet tax law: your invoice details and payments. Card numbers go straight to our payment provider. We see only the brand, the last four digits and the expiry date.',
        'To keep the service safe: your IP address, in a scrambled form, to limit repeated requests.',
      ],
    },
    {
      heading: 'Your phone',
      paragraphs: [
        'The app uses your location only when you ask, to find a branch or set a pickup, and your camera and photos only for what you choose to send. It keeps a copy of your bookings for offline use and erases it when you sign out. It has no advertising and no tracking.',
      ],
    },
    {
      heading: 'Who receives it',
      paragraphs: [
        'Our team, and your driver for the trip that you booked. Google hosts our systems and the map on Android, Apple the map on iPhone, Revolut handles payments, and an email provider delivers our messages. Where one of them processes data outside the EU, it does so under the safeguards that the GDPR requires.',
        'The tax authority receives invoices, and the police receive a renter’s details where the law requires it. We never sell your data.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        `Identity photos are deleted ${IDENTITY_PHOTO_RETENTION_DAYS} days after our decision. The rest stays until you delete your account.`,
        `After that we keep only your invoices, and the contracts and bookings of trips that took place, for ${RECORD_RETENTION_YEARS} years, for tax, fines and disputes. Only our team can read them.`,
      ],
    },
    {
      heading: 'Your rights',
      paragraphs: [
        'You can correct your details and delete your account in Profile. Write to us in Chat to get a copy of your data, take it elsewhere, or restrict or object to its use.',
        'You can also complain to the Italian data protection authority, the Garante per la protezione dei dati personali, or to the one in your own country.',
      ],
    },
  ],
  it: [
    {
      heading: 'Titolare del trattamento',
      paragraphs: [
        'Il titolare è la società che gestisce Corsia. Trovi ragione sociale e recapiti in ogni nostra email, contratto e fattura, e puoi sempre contattarla in Chat.',
      ],
    },
    {
      heading: 'Quali dati usiamo e perché',
      paragraphs: [
        'Per fornirti account e viaggi: nome, email, telefono, lingua, prenotazioni, indirizzi, numeri di volo, messaggi, punti e inviti. Senza i tuoi recapiti non possiamo accettare prenotazioni.',
        'Per sapere chi guida le nostre auto e prevenire le frodi: le foto di documento, viso e patente, con numero e scadenza della patente. Le confronta una persona del nostro team: nessuna decisione è automatizzata.',
        'Per gli obblighi fiscali: dati di fatturazione e pagamenti. Il numero della carta va direttamente al fornitore dei pagamenti; noi vediamo solo circuito, ultime quattro cifre e scadenza.',
        'Per la sicurezza del servizio: il tuo indirizzo IP, in forma non leggibile, per limitare le richieste ripetute.',
      ],
    },
    {
      heading: 'Il tuo telefono',
      paragraphs: [
        'L’app usa la posizione solo quando lo chiedi, per trovare una filiale o indicare la partenza, e fotocamera e foto solo per ciò che scegli di inviare. Conserva una copia delle prenotazioni per l’uso offline e la cancella quando esci. Non contiene pubblicità né tracciamento.',
      ],
    },
    {
      heading: 'Chi riceve i dati',
      paragraphs: [
        'Il nostro team e l’autista del viaggio che hai prenotato. Google ospita i nostri sistemi e la mappa su Android, Apple la mappa su iPhone, Revolut gestisce i pagamenti e un fornitore di posta recapita le email. Gli eventuali trattamenti fuori dall’UE avvengono con le garanzie previste dal GDPR.',
        'L’Agenzia delle Entrate riceve le fatture e le forze dell’ordine i dati di chi noleggia, nei casi previsti dalla legge. Non vendiamo mai i tuoi dati.',
      ],
    },
    {
      heading: 'Per quanto li conserviamo',
      paragraphs: [
        `Le foto della verifica sono cancellate ${IDENTITY_PHOTO_RETENTION_DAYS} giorni dopo l’esito. Il resto rimane finché non elimini l’account.`,
        `In seguito conserviamo solo le fatture, e i contratti e le prenotazioni dei viaggi effettuati, per ${RECORD_RETENTION_YEARS} anni, per fisco, multe e contestazioni. Può consultarli solo il nostro team.`,
      ],
    },
    {
      heading: 'I tuoi diritti',
      paragraphs: [
        'Dal Profilo puoi correggere i tuoi dati ed eliminare l’account. Scrivici in Chat per averne una copia, trasferirli, limitarne il trattamento o opporti.',
        'Puoi anche presentare reclamo al Garante per la protezione dei dati personali o all’autorità del tuo Paese.',
      ],
    },
  ],
};
