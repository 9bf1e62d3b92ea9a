import { ITALY } from './countries';
import type { InvoiceDetailsField } from './invoiceDetails';
import type { InvoiceDetails } from './models';

/** The input of `invoiceDetailsSchema` as a form holds it, with `''` for a blank field. */
export type InvoiceDetailsValues = Pick<
  InvoiceDetails,
  'buyerType' | 'country'
> &
  Record<InvoiceDetailsField, string>;

export function createInvoiceDetailsValues(
  details: InvoiceDetails | null,
): InvoiceDetailsValues {
  return {
    buyerType: details?.buyerType ?? 'private',
    country: details?.country ?? ITALY,
    companyName: details?.companyName ?? '',
    vatNumber: details?.vatNumber ?? '',
    invoiceTaxCode: details?.invoiceTaxCode ?? '',
    street: details?.street ?? '',
    postalCode: details?.postalCode ?? '',
    city: details?.city ?? '',
    province: details?.province ?? '',
    recipientCode: details?.recipientCode ?? '',
    pecAddress: details?.pecAddress ?? '',
  };
}
