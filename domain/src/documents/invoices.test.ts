import {
  formatInvoiceNumber,
  getInvoicePdfFileName,
  getInvoiceTitle,
  getInvoiceXmlFileName,
} from './invoices';

test('pads the sequence number to six digits', () => {
  expect(formatInvoiceNumber('2027', 12)).toBe('2027/000012');
});

test.each([
  ['invoice', '2027/000001', 'invoice'],
  ['credit_note', '2027/000002', 'credit_note'],
  ['invoice', null, 'receipt'],
  ['credit_note', null, 'refund_receipt'],
])(
  'titles the kind %s with the number %s as %s',
  (kind, number, expectedTitle) => {
    expect(getInvoiceTitle({ kind, number })).toBe(expectedTitle);
  },
);

test.each([
  ['2027/000012', 'Corsia-2027-000012.pdf'],
  [null, 'Corsia-K7M2QX.pdf'],
])('names the PDF of the number %s %s', (number, expectedName) => {
  expect(getInvoicePdfFileName({ number, bookingReference: 'K7M2QX' })).toBe(
    expectedName,
  );
});

test.each(['2027/000001', '2059/999999'])(
  'names the XML of %s as SdI requires',
  number => {
    expect(getInvoiceXmlFileName('01234560157', number)).toMatch(
      /^IT01234560157_[0-9A-Z]{5}\.xml$/,
    );
  },
);
