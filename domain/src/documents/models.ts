export interface InvoiceDetails {
  invoiceTaxCode: string | null;
  vatNumber: string | null;
  companyName: string | null;
}

/** `id` is `bookingId`. */
export interface Contract {
  id: string;
  userId: string;
  bookingId: string;
  version: string;
  signedAt: number | null;
}

export interface Invoice {
  id: string;
  userId: string;
  bookingId: string;
  number: string | null;
  totalCents: number;
  issuedAt: number | null;
}

export interface DocumentsCollections {
  contracts: Contract;
  invoices: Invoice;
}
