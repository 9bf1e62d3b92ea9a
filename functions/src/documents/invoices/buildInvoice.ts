import {
  type Booking,
  type Invoice,
  type InvoiceDetails,
  type Seller,
  type Settlement,
  VAT_RATE_PERCENT,
} from '@corsia/domain';

import { describeSettlement } from '../describePrice';

export function getInvoiceId(bookingId: string, settlementId: string): string {
  return `${bookingId}_${settlementId}`;
}

export function buildInvoice(
  booking: Booking,
  settlement: Settlement,
  parties: { seller: Seller; buyer: InvoiceDetails | null },
): Invoice {
  const { firstName, lastName, email } = booking.customer;
  const { refundedSettlementId } = settlement;
  return {
    ...parties,
    id: getInvoiceId(booking.id, settlement.id),
    userId: booking.userId,
    bookingId: booking.id,
    bookingReference: booking.reference,
    settlementIndex: booking.settlements.indexOf(settlement),
    kind: settlement.kind === 'charge' ? 'invoice' : 'credit_note',
    status: 'queued',
    language: booking.language,
    customer: { firstName, lastName, email },
    lines: describeSettlement(booking, settlement),
    totalCents: settlement.amountCents,
    vatRatePercent: VAT_RATE_PERCENT[booking.type],
    paymentMethod: settlement.method,
    settledAt: settlement.settledAt,
    creditedInvoiceId:
      refundedSettlementId && getInvoiceId(booking.id, refundedSettlementId),
    number: null,
    issuedAt: null,
    pdfFileId: null,
    xmlFileId: null,
  };
}
