import {
  buildBusinessDetails,
  buildIssuedInvoice,
  buildReceipt,
} from '../../../../test/factories/documents';
import { readPdfText } from '../../../../test/functions/support/readPdfText';
import { renderInvoicePdf } from './renderInvoicePdf';

describe('an invoice', () => {
  let text;

  beforeAll(async () => {
    text = readPdfText(
      await renderInvoicePdf(
        buildIssuedInvoice({ buyer: buildBusinessDetails() }),
        null,
      ),
    );
  });

  test.each([
    ['its number and date', 'Invoice No. 2027/000001 · 11 January 2027'],
    [
      'the buyer',
      'Rossi & Figli S.r.l. Via Roma 12 20121 Milano (MI) VAT no. IT01234560157',
    ],
    [
      'the VAT split',
      'Taxable amount €118.03 VAT 22% €25.97 Total paid €144.00',
    ],
  ])('states %s', (_subject, expectedText) => {
    expect(text).toContain(expectedText);
  });
});

test('a credit note names the invoice that it corrects', async () => {
  const creditNote = buildIssuedInvoice({
    kind: 'credit_note',
    number: '2027/000002',
    language: 'it',
  });

  const text = readPdfText(
    await renderInvoicePdf(creditNote, buildIssuedInvoice()),
  );

  expect(text).toContain('A storno della fattura 2027/000001');
});

test('a Greek VAT number has the prefix EL', async () => {
  const buyer = buildBusinessDetails({ country: 'GR', vatNumber: '094259216' });

  const text = readPdfText(
    await renderInvoicePdf(buildIssuedInvoice({ buyer }), null),
  );

  expect(text).toContain('VAT no. EL094259216');
});

test('a receipt says that it is not a tax document', async () => {
  expect(readPdfText(await renderInvoicePdf(buildReceipt(), null))).toContain(
    'This is not a tax document.',
  );
});
