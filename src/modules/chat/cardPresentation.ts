import type { ChatCard } from '@corsia/domain';

import type { IconName } from '@/components';
import type { RootParamList } from '@/navigation/types';

export const CARD_ICONS: Record<ChatCard['kind'], IconName> = {
  booking_confirmed: 'checkmark-circle-outline',
  booking_reminder: 'alarm-outline',
  booking_cancelled: 'close-circle-outline',
  booking_no_show: 'alert-circle-outline',
  booking_expired: 'hourglass-outline',
  pickup_changed: 'time-outline',
  payment_voided: 'card-outline',
  charge_taken: 'card-outline',
  charge_owed: 'wallet-outline',
  refund_issued: 'arrow-undo-outline',
  invoice_issued: 'receipt-outline',
  credit_note_issued: 'receipt-outline',
  invoice_details_needed: 'receipt-outline',
  driver_assigned: 'car-sport-outline',
  flight_changed: 'airplane-outline',
  flight_cancelled: 'airplane-outline',
  identity_verified: 'shield-checkmark-outline',
  identity_rejected: 'shield-outline',
  group_quote: 'pricetag-outline',
  subscription_quote: 'pricetag-outline',
};

/** The server can be newer than the installed app, and send a kind that this release lacks. */
export function isSupportedCard(card: ChatCard): boolean {
  return card.kind in CARD_ICONS;
}

type Destination = {
  [Name in keyof RootParamList]: [screen: Name, params: RootParamList[Name]];
}[keyof RootParamList];

export interface CardAction {
  labelKey:
    | 'viewBooking'
    | 'viewInvoice'
    | 'viewCreditNote'
    | 'addInvoiceDetails'
    | 'viewIdentity'
    | 'retryIdentity'
    | 'viewQuote';
  destination: Destination;
}

export function getCardAction(card: ChatCard): CardAction {
  switch (card.kind) {
    case 'invoice_issued':
      return {
        labelKey: 'viewInvoice',
        destination: ['Invoice', { invoiceId: card.invoiceId }],
      };
    case 'credit_note_issued':
      return {
        labelKey: 'viewCreditNote',
        destination: ['Invoice', { invoiceId: card.invoiceId }],
      };
    case 'invoice_details_needed':
      return {
        labelKey: 'addInvoiceDetails',
        destination: ['InvoiceDetails', undefined],
      };
    case 'identity_verified':
      return { labelKey: 'viewIdentity', destination: ['Identity', undefined] };
    case 'identity_rejected':
      return {
        labelKey: 'retryIdentity',
        destination: ['Identity', undefined],
      };
    case 'group_quote':
      return {
        labelKey: 'viewQuote',
        destination: ['QuoteResult', { quoteId: card.quoteId }],
      };
    case 'subscription_quote':
      return {
        labelKey: 'viewQuote',
        destination: ['SubscriptionRequests', undefined],
      };
    default:
      return {
        labelKey: 'viewBooking',
        destination: ['BookingOverview', { bookingId: card.bookingId }],
      };
  }
}
