import type { PaymentMethod } from '../booking';
import type { Language, LocalizedText } from '../text';

/** The operator, as printed on contracts and invoices. */
export interface Seller {
  companyName: string;
  vatNumber: string;
  street: string;
  postalCode: string;
  city: string;
  province: string;
  email: string;
  phone: string;
}

export const BUYER_TYPES = ['private', 'business'] as const;

/** Only the server writes these, through `invoiceDetailsSchema`. */
export interface InvoiceDetails {
  buyerType: (typeof BUYER_TYPES)[number];
  companyName: string | null;
  invoiceTaxCode: string | null;
  /** Without the country prefix. */
  vatNumber: string | null;
  street: string;
  postalCode: string;
  city: string;
  /** The two-letter Italian province; `null` abroad. */
  province: string | null;
  /** ISO 3166-1 alpha-2. */
  country: string;
  /** Where the Sistema di Interscambio (SdI) delivers the invoice: this code, or else `pecAddress`. */
  recipientCode: string | null;
  pecAddress: string | null;
}

/** `id` is `bookingId`. It follows the booking's pickup time until it is signed, and then never changes. */
export interface Contract {
  id: string;
  userId: string;
  bookingId: string;
  bookingReference: string;
  pickupAt: number;
  /** The version of the terms. */
  version: string;
  fileId: string;
  /** The hex SHA-256 of the PDF. */
  sha256: string;
  signedAt: number | null;
  createdAt: number;
}

export interface InvoiceLine {
  description: LocalizedText;
  /** Includes VAT. Negative for a discount. */
  amountCents: number;
}

export type InvoiceStatus =
  /** The server has yet to number it or to write its files. */
  | 'queued'
  /** Unnumbered, with a receipt as its PDF, until the buyer's details arrive. */
  | 'awaiting_details'
  | 'issued';

/** The document of one entry of `booking.settlements`. Its amounts are positive in a credit note too. */
export interface Invoice {
  id: string;
  userId: string;
  bookingId: string;
  bookingReference: string;
  /** The index in `booking.settlements`. */
  settlementIndex: number;
  kind: 'invoice' | 'credit_note';
  status: InvoiceStatus;
  language: Language;
  seller: Seller;
  customer: { firstName: string; lastName: string; email: string };
  buyer: InvoiceDetails | null;
  lines: InvoiceLine[];
  totalCents: number;
  vatRatePercent: number;
  paymentMethod: PaymentMethod;
  settledAt: number;
  /** For a credit note, the invoice that it corrects. */
  creditedInvoiceId: string | null;
  number: string | null;
  issuedAt: number | null;
  pdfFileId: string | null;
  /** The FatturaPA XML, which is the legal invoice. */
  xmlFileId: string | null;
}

/** `id` is the Rome calendar year. */
export interface InvoiceCounter {
  id: string;
  lastSequenceNumber: number;
}

export interface DocumentsCollections {
  contracts: Contract;
  invoices: Invoice;
  invoiceCounters: InvoiceCounter;
}
