import * as z from 'zod';

import { defineOperation } from '../api/defineOperation';
import { documentIdSchema } from '../text';
import { invoiceDetailsSchema } from './invoiceDetails';
import type { Contract, Invoice, InvoiceDetails } from './models';

export const documentsOperations = {
  signContract: defineOperation(
    'customer',
    z.object({
      bookingId: documentIdSchema,
      /** The hash of the PDF that the customer read. A contract that has changed since is refused. */
      expectedSha256: z.hash('sha256'),
    }),
  ).withResult<Contract>(),
  /** Also issues the customer's invoices that wait for these details. */
  saveInvoiceDetails: defineOperation(
    'customer',
    invoiceDetailsSchema,
  ).withResult<InvoiceDetails>(),
  /** Gives the details to every waiting document of that invoice's booking, and issues them. */
  completeInvoice: defineOperation(
    'agent',
    z.object({ invoiceId: documentIdSchema, details: invoiceDetailsSchema }),
  ).withResult<Invoice>(),
};

export const DOCUMENTS_ERROR_CODES = {
  customer: [
    'contract_changed',
    'contract_closed',
    'foreign_vat_number_invalid',
    'pec_address_invalid',
    'postal_code_invalid',
    'province_invalid',
    'recipient_code_invalid',
    'tax_code_invalid',
    'vat_number_invalid',
  ],
  agent: ['invoice_already_completed'],
} as const;
