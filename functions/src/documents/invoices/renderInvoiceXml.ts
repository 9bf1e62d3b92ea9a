import {
  allocateNetAmounts,
  CENTS_PER_EURO,
  DATE_PATTERN,
  formatRomeTime,
  splitVat,
} from '@corsia/domain';
import XmlBuilder from 'fast-xml-builder';

import {
  buildBuyer,
  buildSeller,
  buildTransmission,
  convertToSchemaText,
  TRANSMISSION_FORMAT,
} from './fatturaPaParties';
import type { NumberedInvoice } from './numberedInvoice';

const NAMESPACE =
  'http://ivaservizi.agenziaentrate.gov.it/docs/xsd/fatture/v1.2';
const DOCUMENT_TYPES = { invoice: 'TD01', credit_note: 'TD04' };
const VAT_DUE_IMMEDIATELY = 'I';
const PAYMENT_IN_FULL = 'TP02';
const PAYMENT_BY_CARD = 'MP08';

function formatEuros(cents: number): string {
  return (cents / CENTS_PER_EURO).toFixed(2);
}

function formatDate(epochMs: number): string {
  return formatRomeTime(epochMs, DATE_PATTERN);
}

function buildGeneralData(
  invoice: NumberedInvoice,
  creditedInvoice: NumberedInvoice | null,
): object {
  return {
    DatiGeneraliDocumento: {
      TipoDocumento: DOCUMENT_TYPES[invoice.kind],
      Divisa: 'EUR',
      Data: formatDate(invoice.issuedAt),
      Numero: invoice.number,
      ImportoTotaleDocumento: formatEuros(invoice.totalCents),
      Causale: `Prenotazione ${invoice.bookingReference}, operazione del ${formatRomeTime(invoice.settledAt, 'DD/MM/YYYY')}`,
    },
    DatiFattureCollegate: creditedInvoice
      ? {
          IdDocumento: creditedInvoice.number,
          Data: formatDate(creditedInvoice.issuedAt),
        }
      : undefined,
  };
}

function buildServices({
  lines,
  totalCents,
  vatRatePercent,
}: NumberedInvoice): object {
  const vatRate = vatRatePercent.toFixed(2);
  const { netCents, vatCents } = splitVat(totalCents, vatRatePercent);
  return {
    DettaglioLinee: allocateNetAmounts(lines, vatRatePercent).map(
      (line, index) => ({
        NumeroLinea: index + 1,
        Descrizione: convertToSchemaText(line.description.it, 1000),
        PrezzoUnitario: formatEuros(line.netCents),
        PrezzoTotale: formatEuros(line.netCents),
        AliquotaIVA: vatRate,
      }),
    ),
    DatiRiepilogo: {
      AliquotaIVA: vatRate,
      ImponibileImporto: formatEuros(netCents),
      Imposta: formatEuros(vatCents),
      EsigibilitaIVA: VAT_DUE_IMMEDIATELY,
    },
  };
}

/** The block is optional, and is left out when the means of a payment in person is unknown. */
function buildPayment({
  paymentMethod,
  totalCents,
}: NumberedInvoice): object | undefined {
  return paymentMethod === 'in_person'
    ? undefined
    : {
        CondizioniPagamento: PAYMENT_IN_FULL,
        DettaglioPagamento: {
          ModalitaPagamento: PAYMENT_BY_CARD,
          ImportoPagamento: formatEuros(totalCents),
        },
      };
}

/** FatturaPA 1.2, always in Italian. */
export function renderInvoiceXml(
  invoice: NumberedInvoice,
  creditedInvoice: NumberedInvoice | null,
): string {
  return new XmlBuilder({ format: true, ignoreAttributes: false }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    'p:FatturaElettronica': {
      '@_versione': TRANSMISSION_FORMAT,
      '@_xmlns:p': NAMESPACE,
      FatturaElettronicaHeader: {
        DatiTrasmissione: buildTransmission(invoice),
        CedentePrestatore: buildSeller(invoice.seller),
        CessionarioCommittente: buildBuyer(invoice),
      },
      FatturaElettronicaBody: {
        DatiGenerali: buildGeneralData(invoice, creditedInvoice),
        DatiBeniServizi: buildServices(invoice),
        DatiPagamento: buildPayment(invoice),
      },
    },
  });
}
