import { validate as validateTaxCode } from 'stdnum/lib/cjs/it/codicefiscale';
import { validate as validateVatNumber } from 'stdnum/lib/cjs/it/iva';
import * as z from 'zod';

import type { ErrorCode } from '../api/errorCodes';
import { MAX_NAME_LENGTH, textSchema } from '../text';
import { COUNTRY_CODES, ITALY } from './countries';
import { BUYER_TYPES, type InvoiceDetails } from './models';

// FatturaPA's limits, so that the legal invoice shortens nothing that the customer typed here.
const MAX_COMPANY_NAME_LENGTH = 80;
const MAX_ADDRESS_PART_LENGTH = 60;
const MAX_CODE_LENGTH = 40;

/** SdI delivers to the PEC address, or else to the buyer's area of the Revenue Agency's site. */
export const DEFAULT_RECIPIENT_CODE = '0000000';
/** SdI rejects it for an Italian buyer. */
export const FOREIGN_RECIPIENT_CODE = 'XXXXXXX';

function createTextSchema(
  maxLength: number,
): z.ZodType<string, string | null | undefined> {
  return textSchema
    .max(maxLength)
    .nullish()
    .transform(text => text ?? '');
}

const codeSchema = createTextSchema(MAX_CODE_LENGTH).transform(text =>
  text.replace(/[\s.-]/g, '').toUpperCase(),
);

const fieldsSchema = z.object({
  buyerType: z.enum(BUYER_TYPES),
  companyName: createTextSchema(MAX_COMPANY_NAME_LENGTH),
  invoiceTaxCode: codeSchema,
  vatNumber: codeSchema,
  street: createTextSchema(MAX_ADDRESS_PART_LENGTH),
  postalCode: createTextSchema(MAX_CODE_LENGTH),
  city: createTextSchema(MAX_ADDRESS_PART_LENGTH),
  province: codeSchema,
  country: z.string().refine(code => COUNTRY_CODES.includes(code)),
  recipientCode: codeSchema,
  pecAddress: createTextSchema(MAX_NAME_LENGTH),
});

type Fields = z.output<typeof fieldsSchema>;
export type InvoiceDetailsField = Exclude<
  keyof Fields,
  'buyerType' | 'country'
>;

interface FieldRule {
  isRequired: boolean;
  format?: { isValid: (value: string) => boolean; errorCode: ErrorCode };
}

function isItalianVatNumber(value: string): boolean {
  return /^\d{11}$/.test(value) && validateVatNumber(value).isValid;
}

/** A company's tax code has the format of a VAT number. */
const TAX_CODE_FORMAT: FieldRule['format'] = {
  isValid: value => validateTaxCode(value).isValid || isItalianVatNumber(value),
  errorCode: 'tax_code_invalid',
};

function createPatternFormat(
  pattern: RegExp,
  errorCode: ErrorCode,
): FieldRule['format'] {
  return { isValid: value => pattern.test(value), errorCode };
}

/** The fields that apply to a buyer, in the order of the form. */
export function getInvoiceFieldRules({
  buyerType,
  country,
}: Pick<Fields, 'buyerType' | 'country'>): Partial<
  Record<InvoiceDetailsField, FieldRule>
> {
  const isBusiness = buyerType === 'business';
  if (country !== ITALY) {
    return {
      ...(isBusiness && {
        companyName: { isRequired: true },
        vatNumber: {
          isRequired: true,
          format: createPatternFormat(
            /^[A-Z0-9]{2,28}$/,
            'foreign_vat_number_invalid',
          ),
        },
      }),
      street: { isRequired: true },
      postalCode: { isRequired: false },
      city: { isRequired: true },
    };
  }
  return {
    ...(isBusiness && {
      companyName: { isRequired: true },
      vatNumber: {
        isRequired: true,
        format: {
          isValid: isItalianVatNumber,
          errorCode: 'vat_number_invalid',
        },
      },
    }),
    invoiceTaxCode: { isRequired: !isBusiness, format: TAX_CODE_FORMAT },
    street: { isRequired: true },
    postalCode: {
      isRequired: true,
      format: createPatternFormat(/^\d{5}$/, 'postal_code_invalid'),
    },
    city: { isRequired: true },
    province: {
      isRequired: true,
      format: createPatternFormat(/^[A-Z]{2}$/, 'province_invalid'),
    },
    ...(isBusiness && {
      recipientCode: {
        isRequired: false,
        format: {
          isValid: value =>
            /^[A-Z0-9]{7}$/.test(value) && value !== FOREIGN_RECIPIENT_CODE,
          errorCode: 'recipient_code_invalid',
        },
      },
    }),
    pecAddress: {
      isRequired: false,
      format: createPatternFormat(z.regexes.email, 'pec_address_invalid'),
    },
  };
}

/** Greek VAT numbers start with EL instead of the country's code. */
export function getVatNumberPrefix(country: string): string {
  return country === 'GR' ? 'EL' : country;
}

function removeCountryPrefix(vatNumber: string, country: string): string {
  const prefix = getVatNumberPrefix(country);
  return vatNumber.startsWith(prefix)
    ? vatNumber.slice(prefix.length)
    : vatNumber;
}

/** Normalizes what was typed, and drops the fields that do not apply to the buyer. */
export const invoiceDetailsSchema = fieldsSchema.transform(
  (input, context): InvoiceDetails => {
    const rules = getInvoiceFieldRules(input);
    const fields: Fields = {
      ...input,
      vatNumber: removeCountryPrefix(input.vatNumber, input.country),
      pecAddress: input.pecAddress.toLowerCase(),
    };

    function readField(name: InvoiceDetailsField): string | null {
      const rule = rules[name];
      const value = rule ? fields[name] : '';
      if (value === '' && rule?.isRequired) {
        context.addIssue({ code: 'custom', path: [name], message: 'required' });
      }
      if (value !== '' && rule?.format && !rule.format.isValid(value)) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: rule.format.errorCode,
        });
      }
      return value === '' ? null : value;
    }

    return {
      buyerType: fields.buyerType,
      companyName: readField('companyName'),
      vatNumber: readField('vatNumber'),
      invoiceTaxCode: readField('invoiceTaxCode'),
      street: readField('street') ?? '',
      postalCode: readField('postalCode') ?? '',
      city: readField('city') ?? '',
      province: readField('province'),
      country: fields.country,
      recipientCode: readField('recipientCode'),
      pecAddress: readField('pecAddress'),
    };
  },
);
