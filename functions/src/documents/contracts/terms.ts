import {
  type Booking,
  EXTRA_KM_CENTS,
  formatAmount,
  formatInteger,
  FREE_CANCELLATION_HOURS,
  getIncludedWaitingMinutes,
  LATE_CANCELLATION_PERCENT,
  type Language,
  type RentalBooking,
  type TransferBooking,
} from '@corsia/domain';

/** Change it with any change to the terms. A signature records the version that it accepted. */
export const TERMS_VERSION = '2027-01';

export interface Clause {
  title: string;
  text: string;
  /** Articles 1341 and 1342 of the Civil Code require the customer to approve such a clause expressly. */
  needsSpecificApproval?: boolean;
}

type LocalizedClause = Record<Language, [title: string, text: string]> &
  Pick<Clause, 'needsSpecificApproval'>;

const CARD_PAYMENT: LocalizedClause = {
  en: [
    'Payment',
    'The amount is authorised when you book. We take it when the trip ends or, if the authorisation would lapse first, the day before it lapses.',
  ],
  it: [
    'Pagamento',
    'L’importo è autorizzato alla prenotazione. Lo addebitiamo a fine viaggio oppure, se l’autorizzazione scade prima, il giorno precedente alla scadenza.',
  ],
};

const IN_PERSON_PAYMENT: LocalizedClause = {
  en: [
    'Payment',
    'You pay the driver at the end of the trip. A cancellation or no-show fee remains owed until you settle it with us.',
  ],
  it: [
    'Pagamento',
    'Paghi l’autista a fine viaggio. Le eventuali penali per cancellazione o mancata presentazione restano dovute fino al saldo.',
  ],
};

const CANCELLATION: LocalizedClause = {
  en: [
    'Cancellation and no-show',
    `You can cancel free of charge until ${FREE_CANCELLATION_HOURS} hours before the booked pickup time. After that we charge ${LATE_CANCELLATION_PERCENT}% of the amount payable, and the whole amount if you do not show up. If we cancel, you pay nothing. The 14-day right of withdrawal does not apply to transport and car hire for a set date.`,
  ],
  it: [
    'Cancellazione e mancata presentazione',
    `Puoi cancellare gratis fino a ${FREE_CANCELLATION_HOURS} ore prima dell’orario prenotato. Dopo addebitiamo il ${LATE_CANCELLATION_PERCENT}% dell’importo dovuto, e l’intero importo se non ti presenti. Se cancelliamo noi, non paghi nulla. Il diritto di recesso di 14 giorni non si applica al trasporto e al noleggio per una data stabilita.`,
  ],
  needsSpecificApproval: true,
};

const GOVERNING_LAW: LocalizedClause = {
  en: [
    'Your data and the governing law',
    'We process your data as the privacy notice in the app describes. Italian law governs this contract. If you are a consumer, you keep your statutory rights and can bring a dispute before the court of your place of residence.',
  ],
  it: [
    'Dati personali e legge applicabile',
    'Trattiamo i tuoi dati come descritto nell’informativa privacy disponibile nell’app. Il contratto è regolato dalla legge italiana. Se sei un consumatore conservi i diritti previsti dalla legge ed è competente il foro del tuo luogo di residenza.',
  ],
};

function listRentalClauses({
  includedKm,
  vehicle,
}: RentalBooking): LocalizedClause[] {
  return [
    {
      en: [
        'Drivers and use',
        'Only you and any extra driver registered at the desk may drive, each with a valid licence. The vehicle must stay in Italy. It may not be sublet, raced, driven off road, used to carry passengers for payment, or driven under the influence of alcohol or drugs.',
      ],
      it: [
        'Conducenti e uso',
        'Potete guidare solo tu e gli eventuali conducenti aggiuntivi registrati al banco, con patente valida. Il veicolo deve restare in Italia. Non è consentito subnoleggiarlo, usarlo in gare, fuoristrada o per trasportare persone a pagamento, né guidarlo sotto l’effetto di alcol o droghe.',
      ],
    },
    {
      en: [
        'Deposit',
        `At pickup we hold ${formatAmount(vehicle.depositCents, 'en')} on your saved card or take it at the desk. At return we take from it only the charges that this contract allows, and release the rest. You authorise us to charge your saved card for any such amount that exceeds the deposit or comes to light later. Each charge appears in the app with its invoice.`,
      ],
      it: [
        'Cauzione',
        `Al ritiro blocchiamo ${formatAmount(vehicle.depositCents, 'it')} sulla carta salvata o li incassiamo al banco. Alla riconsegna tratteniamo solo gli addebiti previsti da questo contratto e sblocchiamo il resto. Ci autorizzi ad addebitare sulla carta salvata gli importi che superano la cauzione o che emergono in seguito. Ogni addebito compare nell’app con la sua fattura.`,
      ],
      needsSpecificApproval: true,
    },
    {
      en: [
        'Kilometres',
        `The price includes ${formatInteger(includedKm, 'en')} km. Each further kilometre costs ${formatAmount(EXTRA_KM_CENTS, 'en')}, measured by the odometer at pickup and at return.`,
      ],
      it: [
        'Chilometri',
        `Il prezzo comprende ${formatInteger(includedKm, 'it')} km. Ogni chilometro in più costa ${formatAmount(EXTRA_KM_CENTS, 'it')}, in base alla lettura del contachilometri al ritiro e alla riconsegna.`,
      ],
    },
    {
      en: [
        'Fuel and return',
        'Return the vehicle to the agreed branch, on time, with as much fuel or charge as it had at pickup. We charge what is missing at cost, and a late return at the daily rate for each day or part of a day.',
      ],
      it: [
        'Carburante e riconsegna',
        'Riconsegna il veicolo nella sede e all’ora concordate, con lo stesso livello di carburante o di carica del ritiro. Addebitiamo al costo quanto manca e, in caso di ritardo, la tariffa giornaliera per ogni giorno o frazione.',
      ],
    },
    {
      en: [
        'Fines, tolls and ZTL zones',
        'You pay all tolls, parking and fines incurred during the rental. Most Italian town centres are limited traffic zones (ZTL) watched by cameras: each entry without a permit is fined, and the notice can arrive months later. We give your details to the authority, as the law requires, and pass on any amount that we have to pay.',
      ],
      it: [
        'Multe, pedaggi e ZTL',
        'Pedaggi, parcheggi e sanzioni del periodo di noleggio sono a tuo carico. Molti centri storici sono zone a traffico limitato (ZTL) controllate da telecamere: ogni accesso senza permesso è sanzionato e il verbale può arrivare dopo mesi. Comunichiamo i tuoi dati all’autorità, come prevede la legge, e ti riaddebitiamo quanto dobbiamo pagare.',
      ],
      needsSpecificApproval: true,
    },
    {
      en: [
        'Insurance, accidents and damage',
        'The vehicle has compulsory third-party insurance. You are liable for its damage or loss during the rental, unless you show that the cause is not attributable to you. After an accident, theft or breakdown, call the branch at once and complete the accident report form or report it to the police.',
      ],
      it: [
        'Assicurazione, sinistri e danni',
        'Il veicolo è coperto dall’assicurazione obbligatoria RCA. Rispondi dei danni e della perdita durante il noleggio, salvo che tu provi che la causa non ti è imputabile. In caso di sinistro, furto o guasto chiama subito la sede e compila la constatazione amichevole o sporgi denuncia.',
      ],
      needsSpecificApproval: true,
    },
  ];
}

function listTransferClauses({ trip }: TransferBooking): LocalizedClause[] {
  const waitingMinutes = getIncludedWaitingMinutes(trip);
  return [
    {
      en: [
        'Fixed price',
        'The price covers the route above, with the driver, fuel, tolls and VAT. Traffic or a delayed flight never changes it. Permits and fines for limited traffic zones (ZTL) are our responsibility; where vehicles may not enter, the driver stops at the nearest permitted point.',
      ],
      it: [
        'Prezzo fisso',
        'Il prezzo copre il percorso indicato e comprende autista, carburante, pedaggi e IVA. Non cambia per il traffico o per un volo in ritardo. Permessi e sanzioni delle zone a traffico limitato (ZTL) sono a nostro carico; dove i veicoli non possono entrare, l’autista si ferma nel punto consentito più vicino.',
      ],
    },
    {
      en: [
        'Pickup and waiting',
        `The driver waits ${waitingMinutes} minutes from the pickup time at no extra cost. If you have not arrived by then and we cannot reach you, the booking counts as a no-show. You can change the time free of charge for as long as cancellation is free.`,
      ],
      it: [
        'Incontro e attesa',
        `L’autista attende ${waitingMinutes} minuti dall’orario di partenza senza costi aggiuntivi. Se entro quel termine non arrivi e non riusciamo a contattarti, si considera una mancata presentazione. Puoi cambiare l’orario gratis finché la cancellazione è gratuita.`,
      ],
      needsSpecificApproval: true,
    },
    {
      en: [
        'Flights',
        'For a pickup at an airport we follow the flight that you gave us and move the pickup with it. If it is cancelled, you can change the date and flight once, or cancel, free of charge.',
      ],
      it: [
        'Voli',
        'Per le partenze dall’aeroporto seguiamo il volo che ci hai indicato e spostiamo l’orario di conseguenza. Se il volo è cancellato puoi cambiare data e volo una volta, oppure cancellare, senza costi.',
      ],
    },
    {
      en: [
        'On board',
        'Passengers and luggage must fit the booked class. Seat belts are compulsory and smoking is not allowed. The vehicle is insured for carrying passengers, and you are liable for damage that your party causes to it.',
      ],
      it: [
        'A bordo',
        'Passeggeri e bagagli devono rientrare nella capienza della classe prenotata. Le cinture sono obbligatorie ed è vietato fumare. Il veicolo è assicurato per il trasporto di persone; rispondi dei danni causati da te o da chi viaggia con te.',
      ],
    },
  ];
}

export function listClauses(booking: Booking): Clause[] {
  const clauses = [
    ...(booking.type === 'rental'
      ? listRentalClauses(booking)
      : listTransferClauses(booking)),
    booking.paymentMethod === 'in_person' ? IN_PERSON_PAYMENT : CARD_PAYMENT,
    CANCELLATION,
    GOVERNING_LAW,
  ];
  return clauses.map(clause => {
    const [title, text] = clause[booking.language];
    return { title, text, needsSpecificApproval: clause.needsSpecificApproval };
  });
}
