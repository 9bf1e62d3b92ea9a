import { formatAmount, formatPrice } from '../../money';
import { formatRomeTime } from '../../time';
import type { CardText, ChatCard } from '../chatCard';

const LANGUAGE = 'it';

function formatInstant(epochMs: number): string {
  return formatRomeTime(epochMs, 'dddd D MMMM [alle] HH:mm', LANGUAGE);
}

export function describeInItalian(card: ChatCard): CardText {
  switch (card.kind) {
    case 'booking_confirmed':
      return {
        title: 'Prenotazione confermata',
        body: `È tutto pronto. Ti aspettiamo ${formatInstant(card.pickupAt)}, ora italiana.`,
      };
    case 'booking_reminder':
      return {
        title: 'Manca poco alla partenza',
        body: `Ti aspettiamo ${formatInstant(card.pickupAt)}, ora italiana. Trovi tutto nella prenotazione, anche offline.`,
      };
    case 'pickup_changed':
      return {
        title: 'Nuovo orario di partenza',
        body: `Ti aspettiamo ${formatInstant(card.pickupAt)}, ora italiana.`,
      };
    case 'booking_cancelled':
      return {
        title: 'Prenotazione annullata',
        body:
          card.feeCents === 0
            ? 'La prenotazione è stata annullata senza costi.'
            : `La prenotazione è stata annullata, con una penale di ${formatAmount(card.feeCents, LANGUAGE)}.`,
      };
    case 'booking_no_show':
      return {
        title: 'Mancata presentazione',
        body: `Non ti abbiamo trovato all’appuntamento, quindi si applica l’intero importo di ${formatAmount(card.feeCents, LANGUAGE)}. Se c’è un errore, scrivici in chat.`,
      };
    case 'booking_expired':
      return {
        title: 'Prenotazione non completata',
        body: 'Il pagamento non è stato completato in tempo e la prenotazione è scaduta. Non ti abbiamo addebitato nulla.',
      };
    case 'payment_voided':
      return {
        title: 'Pagamento annullato',
        body: `Il pagamento di ${formatAmount(card.amountCents, LANGUAGE)} è arrivato a prenotazione già chiusa, quindi lo abbiamo annullato. Non ti abbiamo addebitato nulla.`,
      };
    case 'charge_taken':
      return {
        title: 'Addebito effettuato',
        body: `Abbiamo addebitato ${formatAmount(card.amountCents, LANGUAGE)}. Trovi i dettagli nella prenotazione.`,
      };
    case 'charge_owed':
      return {
        title: 'Importo da saldare',
        body: `Restano da pagare ${formatAmount(card.amountCents, LANGUAGE)}. Scrivici in chat per saldare.`,
      };
    case 'refund_issued':
      return {
        title: 'Rimborso in arrivo',
        body: `Ti abbiamo rimborsato ${formatAmount(card.amountCents, LANGUAGE)}. L’accredito può richiedere qualche giorno.`,
      };
    case 'invoice_issued':
      return {
        title: 'La fattura è pronta',
        body: `Fattura n. ${card.number}, di ${formatAmount(card.amountCents, LANGUAGE)}.`,
      };
    case 'credit_note_issued':
      return {
        title: 'La nota di credito è pronta',
        body: `Nota di credito n. ${card.number}, di ${formatAmount(card.amountCents, LANGUAGE)}.`,
      };
    case 'invoice_details_needed':
      return {
        title: 'La ricevuta è pronta',
        body: 'Aggiungi i dati di fatturazione ed emetteremo la fattura.',
      };
    case 'driver_assigned':
      return {
        title: 'Autista assegnato',
        body: `Verrà a prenderti ${card.driverFirstName}. La targa è ${card.plate}.`,
      };
    case 'flight_changed':
      return {
        title: `Il volo ${card.flightNumber} ha un nuovo orario`,
        body: `Abbiamo spostato la partenza a ${formatInstant(card.pickupAt)}, ora italiana. Il prezzo non cambia.`,
      };
    case 'flight_cancelled':
      return {
        title: `Il volo ${card.flightNumber} è stato cancellato`,
        body: 'Puoi cambiare data e volo, oppure annullare la corsa, senza costi.',
      };
    case 'identity_verified':
      return {
        title: 'Identità verificata',
        body: card.licenceVerified
          ? 'Abbiamo verificato documento e patente. Ora puoi noleggiare.'
          : 'Abbiamo verificato il tuo documento. Per noleggiare un’auto, aggiungi anche la patente.',
      };
    case 'identity_rejected':
      return {
        title: 'Verifica dell’identità non riuscita',
        body: `Motivo: ${card.reason}`,
      };
    case 'group_quote':
      return {
        title: 'Il preventivo è pronto',
        body: `Prezzo fisso di ${formatAmount(card.totalCents, LANGUAGE)}, valido fino a ${formatInstant(card.expiresAt)}, ora italiana.`,
      };
    case 'subscription_quote':
      return {
        title: 'Il preventivo dell’abbonamento è pronto',
        body: `${formatPrice(card.monthlyFeeCents, LANGUAGE)} al mese per ${card.months} mesi, tutto incluso.`,
      };
  }
}
