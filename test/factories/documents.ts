import { TEST_SETTINGS } from '../functions/support/testSettings';
import { NOW_MS } from './time';

/** A private buyer in Milan. */
export function buildInvoiceDetails(overrides = {}) {
  return {
    buyerType: 'private',
    companyName: null,
    invoiceTaxCode: 'RSSGLI90A41F205B',
    vatNumber: null,
    street: 'Via Roma 12',
    postalCode: '20121',
    city: 'Milano',
    province: 'MI',
    country: 'IT',
    recipientCode: null,
    pecAddress: null,
    ...overrides,
  };
}

export function buildBusinessDetails(overrides = {}) {
  return buildInvoiceDetails({
    buyerType: 'business',
    companyName: 'Rossi & Figli S.r.l.',
    invoiceTaxCode: null,
    vatNumber: '01234560157',
    ...overrides,
  });
}

export function buildForeignDetails(overrides = {}) {
  return buildInvoiceDetails({
    invoiceTaxCode: null,
    street: 'ul. Świętokrzyska 5',
    postalCode: '00-049',
    city: 'Łódź',
    province: null,
    country: 'PL',
    ...overrides,
  });
}

/** The issued invoice of the default rental booking. */
export function buildIssuedInvoice(overrides = {}) {
  return {
    id: 'booking-1_payment-1',
    userId: 'customer-1',
    bookingId: 'booking-1',
    bookingReference: 'K7M2QX',
    settlementIndex: 0,
    kind: 'invoice',
    status: 'issued',
    language: 'en',
    seller: TEST_SETTINGS.seller,
    customer: {
      firstName: 'Giulia',
      lastName: 'Rossi',
      email: 'giulia@example.com',
    },
    buyer: buildInvoiceDetails(),
    lines: [
      {
        description: { en: 'Car rental', it: 'Noleggio auto' },
        amountCents: 14_400,
      },
    ],
    totalCents: 14_400,
    vatRatePercent: 22,
    paymentMethod: 'card',
    settledAt: NOW_MS,
    creditedInvoiceId: null,
    number: '2027/000001',
    issuedAt: NOW_MS,
    pdfFileId: 'invoice-file',
    xmlFileId: 'invoice-xml-file',
    ...overrides,
  };
}

export function buildReceipt(overrides = {}) {
  return buildIssuedInvoice({
    status: 'awaiting_details',
    buyer: null,
    number: null,
    issuedAt: null,
    xmlFileId: null,
    ...overrides,
  });
}

export function buildContract(overrides = {}) {
  return {
    id: 'booking-1',
    userId: 'customer-1',
    bookingId: 'booking-1',
    bookingReference: 'K7M2QX',
    pickupAt: NOW_MS,
    version: '2027-01',
    fileId: 'contract-file',
    sha256: 'a'.repeat(64),
    signedAt: null,
    createdAt: NOW_MS,
    ...overrides,
  };
}
