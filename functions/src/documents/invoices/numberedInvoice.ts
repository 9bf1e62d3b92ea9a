import type { Invoice, InvoiceDetails } from '@corsia/domain';

export interface NumberedInvoice extends Invoice {
  buyer: InvoiceDetails;
  number: string;
  issuedAt: number;
}

export function isNumbered(invoice: Invoice): invoice is NumberedInvoice {
  return (
    invoice.buyer !== null &&
    invoice.number !== null &&
    invoice.issuedAt !== null
  );
}
