import { formatAmount, formatPrice } from '../../money';
import { formatRomeTime } from '../../time';
import type { CardText, ChatCard } from '../chatCard';

const LANGUAGE = 'en';

function formatInstant(epochMs: number): string {
  return formatRomeTime(epochMs, 'dddd D MMMM [at] HH:mm', LANGUAGE);
}

export function describeInEnglish(card: ChatCard): CardText {
  switch (card.kind) {
    case 'booking_confirmed':
      return {
        title: 'Booking confirmed',
        body: `You’re all set. Pickup is on ${formatInstant(card.pickupAt)}, Italy time.`,
      };
    case 'booking_reminder':
      return {
        title: 'Your trip is coming up',
        body: `Pickup is on ${formatInstant(card.pickupAt)}, Italy time. Everything you need is in your booking, even offline.`,
      };
    case 'pickup_changed':
      return {
        title: 'New pickup time',
        body: `Pickup is now on ${formatInstant(card.pickupAt)}, Italy time.`,
      };
    case 'booking_cancelled':
      return {
        title: 'Booking cancelled',
        body:
          card.feeCents === 0
            ? 'Your booking has been cancelled free of charge.'
            : `Your booking has been cancelled, with a late cancellation fee of ${formatAmount(card.feeCents, LANGUAGE)}.`,
      };
    case 'booking_no_show':
      return {
        title: 'We missed you',
        body: `We couldn’t find you at the pickup, so the full ${formatAmount(card.feeCents, LANGUAGE)} applies. If this is a mistake, write to us in the chat.`,
      };
    case 'booking_expired':
      return {
        title: 'Booking not completed',
        body: 'The payment wasn’t completed in time, so we released your booking. You haven’t been charged.',
      };
    case 'payment_voided':
      return {
        title: 'Payment cancelled',
        body: `Your payment of ${formatAmount(card.amountCents, LANGUAGE)} arrived after the booking had ended, so we cancelled it. You haven’t been charged.`,
      };
    case 'charge_taken':
      return {
        title: 'Payment taken',
        body: `We charged ${formatAmount(card.amountCents, LANGUAGE)}. You’ll find the details in your booking.`,
      };
    case 'charge_owed':
      return {
        title: 'Payment due',
        body: `${formatAmount(card.amountCents, LANGUAGE)} is still to be paid. Write to us in the chat to settle it.`,
      };
    case 'refund_issued':
      return {
        title: 'Refund on its way',
        body: `We refunded ${formatAmount(card.amountCents, LANGUAGE)}. Your bank may take a few days to show it.`,
      };
    case 'invoice_issued':
      return {
        title: 'Your invoice is ready',
        body: `Invoice ${card.number}, for ${formatAmount(card.amountCents, LANGUAGE)}.`,
      };
    case 'credit_note_issued':
      return {
        title: 'Your credit note is ready',
        body: `Credit note ${card.number}, for ${formatAmount(card.amountCents, LANGUAGE)}.`,
      };
    case 'invoice_details_needed':
      return {
        title: 'Your receipt is ready',
        body: 'Add your invoice details and we’ll issue the invoice.',
      };
    case 'driver_assigned':
      return {
        title: 'Driver assigned',
        body: `${card.driverFirstName} will pick you up. Look for the plate ${card.plate}.`,
      };
    case 'flight_changed':
      return {
        title: `Flight ${card.flightNumber} has a new arrival time`,
        body: `We moved your pickup to ${formatInstant(card.pickupAt)}, Italy time. The price stays the same.`,
      };
    case 'flight_cancelled':
      return {
        title: `Flight ${card.flightNumber} was cancelled`,
        body: 'You can change the date and flight, or cancel the ride, free of charge.',
      };
    case 'identity_verified':
      return {
        title: 'Identity verified',
        body: card.licenceVerified
          ? 'Your identity and driving licence are verified. You’re ready to rent.'
          : 'Your identity is verified. To rent a car, add your driving licence too.',
      };
    case 'identity_rejected':
      return {
        title: 'We couldn’t verify your identity',
        body: `Reason: ${card.reason}`,
      };
    case 'group_quote':
      return {
        title: 'Your quote is ready',
        body: `A fixed price of ${formatAmount(card.totalCents, LANGUAGE)}, valid until ${formatInstant(card.expiresAt)}, Italy time.`,
      };
    case 'subscription_quote':
      return {
        title: 'Your subscription quote is ready',
        body: `${formatPrice(card.monthlyFeeCents, LANGUAGE)} a month for ${card.months} months, all inclusive.`,
      };
  }
}
