import type { Invoice } from './models';

export type InvoiceTitle = Invoice['kind'] | 'receipt' | 'refund_receipt';

/** `2027/000001`. */
export function formatInvoiceNumber(
  year: string,
  sequenceNumber: number,
): string {
  return `${year}/${String(sequenceNumber).padStart(6, '0')}`;
}

/** A document without a number is only a receipt. */
export function getInvoiceTitle(
  invoice: Pick<Invoice, 'kind' | 'number'>,
): InvoiceTitle {
  if (invoice.number) {
    return invoice.kind;
  }
  return invoice.kind === 'invoice' ? 'receipt' : 'refund_receipt';
}

/** Unique among the seller's transmissions: `2027/000001` gives `27000001`. */
export function getTransmissionId(number: string): string {
  return number.replace('/', '').slice(2);
}

export function getInvoicePdfFileName(
  invoice: Pick<Invoice, 'number' | 'bookingReference'>,
): string {
  return `Corsia-${invoice.number?.replace('/', '-') ?? invoice.bookingReference}.pdf`;
}

/**
 * SdI requires `IT<VAT number>_<id>.xml`, with an id of at most five letters and digits that is never
 * reused. In base 36, five characters hold every transmission id up to the year 2059.
 */
export function getInvoiceXmlFileName(
  sellerVatNumber: string,
  number: string,
): string {
  const fileId = Number(getTransmissionId(number)).toString(36).toUpperCase();
  return `IT${sellerVatNumber}_${fileId}.xml`;
}
