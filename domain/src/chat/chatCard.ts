interface BookingSubject {
  bookingId: string;
  reference: string;
}

/** A notification. The chat and the email render it in the customer's language. */
export type ChatCard =
  | (BookingSubject & {
      kind: 'booking_confirmed' | 'booking_reminder' | 'pickup_changed';
      pickupAt: number;
    })
  | (BookingSubject & {
      kind: 'booking_cancelled' | 'booking_no_show';
      feeCents: number;
    })
  | (BookingSubject & { kind: 'booking_expired' })
  | (BookingSubject & {
      kind: 'payment_voided' | 'charge_taken' | 'charge_owed' | 'refund_issued';
      amountCents: number;
    })
  | (BookingSubject & {
      kind: 'invoice_issued' | 'credit_note_issued';
      invoiceId: string;
      number: string;
      amountCents: number;
    })
  | (BookingSubject & { kind: 'invoice_details_needed'; invoiceId: string })
  | (BookingSubject & {
      kind: 'driver_assigned';
      driverFirstName: string;
      plate: string;
    })
  | (BookingSubject & {
      kind: 'flight_changed';
      flightNumber: string;
      pickupAt: number;
    })
  | (BookingSubject & { kind: 'flight_cancelled'; flightNumber: string })
  | { kind: 'identity_verified'; licenceVerified: boolean }
  | { kind: 'identity_rejected'; reason: string }
  | {
      kind: 'group_quote';
      quoteId: string;
      totalCents: number;
      expiresAt: number;
    }
  | {
      kind: 'subscription_quote';
      subscriptionRequestId: string;
      monthlyFeeCents: number;
      months: number;
    };

export interface CardText {
  title: string;
  body: string;
}
