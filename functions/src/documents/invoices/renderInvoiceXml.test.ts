import { parseRomeTime } from '@corsia/domain';

import {
  buildBusinessDetails,
  buildForeignDetails,
  buildIssuedInvoice,
} from '../../../../test/factories/documents';
import { renderInvoiceXml } from './renderInvoiceXml';

function renderXml(overrides, creditedInvoice = null) {
  return renderInvoiceXml(
    buildIssuedInvoice(overrides),
    creditedInvoice,
  ).replace(/>\s+</g, '><');
}

test('identifies a private buyer by tax code and name', () => {
  expect(renderXml()).toContain(
    '<DatiAnagrafici><CodiceFiscale>RSSGLI90A41F205B</CodiceFiscale><Anagrafica><Nome>Giulia</Nome><Cognome>Rossi</Cognome></Anagrafica></DatiAnagrafici>',
  );
});

test('identifies a business by VAT number and company name', () => {
  expect(renderXml({ buyer: buildBusinessDetails() })).toContain(
    '<IdCodice>01234560157</IdCodice></IdFiscaleIVA><Anagrafica><Denominazione>Rossi &amp; Figli S.r.l.</Denominazione>',
  );
});

test('gives a foreign consumer the conventional tax id', () => {
  expect(renderXml({ buyer: buildForeignDetails() })).toContain(
    '<IdPaese>PL</IdPaese><IdCodice>99999999999</IdCodice>',
  );
});

test('writes a foreign address with the conventional postcode and no province', () => {
  expect(renderXml({ buyer: buildForeignDetails() })).toContain(
    '<CAP>00000</CAP><Comune>Lódz 00-049</Comune><Nazione>PL</Nazione>',
  );
});

test.each([
  [
    'a recipient code',
    buildBusinessDetails({ recipientCode: 'M5UXCR1', pecAddress: 'a@pec.it' }),
    'M5UXCR1</CodiceDestinatario></DatiTrasmissione>',
  ],
  [
    'a PEC address',
    buildBusinessDetails({ pecAddress: 'a@pec.it' }),
    '0000000</CodiceDestinatario><PECDestinatario>a@pec.it<',
  ],
  [
    'the recipient code 0000000 and a PEC address',
    buildBusinessDetails({ recipientCode: '0000000', pecAddress: 'a@pec.it' }),
    '0000000</CodiceDestinatario><PECDestinatario>a@pec.it<',
  ],
  [
    'a foreign address',
    buildForeignDetails(),
    'XXXXXXX</CodiceDestinatario></DatiTrasmissione>',
  ],
])('addresses a buyer with %s', (_case, buyer, expectedXml) => {
  expect(renderXml({ buyer })).toContain(expectedXml);
});

test.each([
  ["Niccolò D'Alò", 'Niccolò D&apos;Alò'],
  ['Łukasz Żółć', 'Lukasz Zólc'],
  ['<b>&"', '&lt;b&gt;&amp;&quot;'],
  ['A&amp;B', 'A&amp;amp;B'],
  ['Anna\u0007Maria', 'Anna Maria'],
  ['a'.repeat(100), 'a'.repeat(60)],
])('writes the name %s as %s', (firstName, expectedText) => {
  expect(renderXml({ customer: { firstName, lastName: 'Rossi' } })).toContain(
    `<Nome>${expectedText}</Nome>`,
  );
});

test('splits €45.00 at 22% into €36.89 and €8.11', () => {
  expect(renderXml({ totalCents: 4_500 })).toContain(
    '<ImponibileImporto>36.89</ImponibileImporto><Imposta>8.11</Imposta>',
  );
});

test('writes a discount as a negative net line', () => {
  const lines = [
    ...buildIssuedInvoice().lines,
    { description: { it: 'Sconto' }, amountCents: -1_000 },
  ];

  expect(renderXml({ lines, totalCents: 13_400 })).toContain(
    '<Descrizione>Sconto</Descrizione><PrezzoUnitario>-8.19</PrezzoUnitario>',
  );
});

test('dates the invoice in Italy time', () => {
  expect(renderXml({ issuedAt: parseRomeTime('2028-01-01 00:30') })).toContain(
    '<Data>2028-01-01</Data>',
  );
});

test('links a credit note to its invoice', () => {
  const xml = renderXml(
    { kind: 'credit_note', number: '2027/000002' },
    buildIssuedInvoice(),
  );

  expect(xml).toMatch(
    /<TipoDocumento>TD04<.*<DatiFattureCollegate><IdDocumento>2027\/000001</,
  );
});
