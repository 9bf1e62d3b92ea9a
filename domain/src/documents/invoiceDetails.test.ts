import {
  buildBusinessDetails,
  buildForeignDetails,
  buildInvoiceDetails,
} from '../../../test/factories/documents';
import { invoiceDetailsSchema } from './invoiceDetails';

function listErrors(input) {
  const issues = invoiceDetailsSchema.safeParse(input).error?.issues ?? [];
  return issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
}

test.each([
  ['invoiceTaxCode', ' rssgli 90a41 f205b ', 'RSSGLI90A41F205B'],
  ['invoiceTaxCode', '01234560157', '01234560157'],
  ['vatNumber', 'IT 012 3456 0157', '01234560157'],
  ['vatNumber', 'it01234560157', '01234560157'],
  ['province', ' mi', 'MI'],
  ['recipientCode', 'm5uxcr1', 'M5UXCR1'],
  ['pecAddress', ' Rossi@PEC.it ', 'rossi@pec.it'],
  ['pecAddress', '  ', null],
])('reads the %s "%s" as %s', (field, typedValue, expectedValue) => {
  expect(
    invoiceDetailsSchema.parse(buildBusinessDetails({ [field]: typedValue }))[
      field
    ],
  ).toBe(expectedValue);
});

test.each([
  ['invoiceTaxCode', 'RSSGLI90A41F205A', 'tax_code_invalid'],
  ['vatNumber', '01234560158', 'vat_number_invalid'],
  ['vatNumber', '', 'required'],
  ['companyName', ' ', 'required'],
  ['postalCode', '2012', 'postal_code_invalid'],
  ['province', 'Milano', 'province_invalid'],
  ['recipientCode', 'ABC', 'recipient_code_invalid'],
  ['recipientCode', 'xxxxxxx', 'recipient_code_invalid'],
  ['pecAddress', 'rossi@pec', 'pec_address_invalid'],
])('refuses the %s "%s" as %s', (field, typedValue, expectedCode) => {
  expect(listErrors(buildBusinessDetails({ [field]: typedValue }))).toEqual([
    `${field}: ${expectedCode}`,
  ]);
});

test('reports every missing field at once', () => {
  expect(listErrors({ buyerType: 'private', country: 'IT' })).toEqual([
    'invoiceTaxCode: required',
    'street: required',
    'postalCode: required',
    'city: required',
    'province: required',
  ]);
});

test('drops the company fields of a private buyer', () => {
  const input = buildInvoiceDetails({
    companyName: 'Rossi',
    vatNumber: 'wrong',
  });

  expect(invoiceDetailsSchema.parse(input)).toMatchObject({
    companyName: null,
    vatNumber: null,
  });
});

test('asks a foreign private buyer only for a street and a city', () => {
  expect(listErrors({ buyerType: 'private', country: 'US' })).toEqual([
    'street: required',
    'city: required',
  ]);
});

test.each([
  ['DE', 'DE 123.456.789', '123456789'],
  ['GR', 'EL094259216', '094259216'],
])(
  'removes the prefix from a VAT number of %s',
  (country, vatNumber, expectedNumber) => {
    const input = buildForeignDetails({
      buyerType: 'business',
      companyName: 'Acme',
      country,
      vatNumber,
    });

    expect(invoiceDetailsSchema.parse(input).vatNumber).toBe(expectedNumber);
  },
);

test('refuses an unknown country', () => {
  expect(
    invoiceDetailsSchema.safeParse(buildForeignDetails({ country: 'ZZ' }))
      .success,
  ).toBe(false);
});
