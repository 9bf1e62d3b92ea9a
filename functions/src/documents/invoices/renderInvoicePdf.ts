import {
  formatAmount,
  formatFullName,
  getCountryName,
  getInvoiceTitle,
  getVatNumberPrefix,
  type Invoice,
  ITALY,
  splitVat,
} from '@corsia/domain';

import {
  addGap,
  createPartyRuns,
  drawAmountRow,
  drawPanels,
  drawParagraph,
  drawRow,
} from '../pdf/blocks';
import { renderPdf } from '../pdf/renderPdf';
import type { Pdf, TextRun } from '../pdf/typography';
import {
  formatDocumentDate,
  listSellerDetails,
  PAYMENT_METHOD_NAMES,
  VAT_NUMBER_LABEL,
} from '../vocabulary';
import { INVOICE_COPY } from './copy';
import type { NumberedInvoice } from './numberedInvoice';

function createBuyerRuns({ buyer, customer, language }: Invoice): TextRun[] {
  const copy = INVOICE_COPY[language];
  const name = buyer?.companyName ?? formatFullName(customer);
  if (!buyer) {
    return createPartyRuns(copy.buyer, name, [customer.email]);
  }
  return createPartyRuns(copy.buyer, name, [
    buyer.street,
    [buyer.postalCode, buyer.city, buyer.province && `(${buyer.province})`]
      .filter(Boolean)
      .join(' '),
    buyer.country === ITALY ? null : getCountryName(buyer.country, language),
    buyer.vatNumber &&
      `${VAT_NUMBER_LABEL[language]} ${getVatNumberPrefix(buyer.country)}${buyer.vatNumber}`,
    buyer.invoiceTaxCode && `${copy.taxCode} ${buyer.invoiceTaxCode}`,
  ]);
}

function drawPaymentFields(pdf: Pdf, invoice: Invoice): void {
  const { language } = invoice;
  const copy = INVOICE_COPY[language];
  const fields = [
    { label: copy.booking, value: invoice.bookingReference, fraction: 0.3 },
    {
      label: copy.settledOn[invoice.kind],
      value: formatDocumentDate(invoice.settledAt, language),
      fraction: 0.42,
    },
    {
      label: copy.method,
      value: PAYMENT_METHOD_NAMES[invoice.paymentMethod][language],
      fraction: 0.28,
    },
  ];
  const cells = fields.map(({ label, value, fraction }) => {
    const runs: TextRun[] = [
      { text: label, style: 'overline' },
      { text: value, style: 'strong' },
    ];
    return { runs, fraction };
  });
  drawRow(pdf, cells, { hasRule: false });
  addGap(pdf);
}

function drawAmounts(
  pdf: Pdf,
  { kind, language, lines, totalCents, vatRatePercent }: Invoice,
): void {
  const copy = INVOICE_COPY[language];
  const { netCents, vatCents } = splitVat(totalCents, vatRatePercent);

  drawRow(pdf, [
    { runs: [{ text: copy.description, style: 'overline' }], fraction: 0.5 },
    {
      runs: [{ text: copy.grossAmount, style: 'overline', align: 'right' }],
      fraction: 0.5,
    },
  ]);
  for (const { description, amountCents } of lines) {
    drawAmountRow(
      pdf,
      description[language],
      formatAmount(amountCents, language),
      'body',
    );
  }
  addGap(pdf);
  drawAmountRow(pdf, copy.netAmount, formatAmount(netCents, language), 'label');
  drawAmountRow(
    pdf,
    `${copy.vat} ${vatRatePercent}%`,
    formatAmount(vatCents, language),
    'label',
  );
  drawAmountRow(
    pdf,
    copy.total[kind],
    formatAmount(totalCents, language),
    'total',
  );
  addGap(pdf);
}

/** Renders a receipt while `invoice` has no number. */
export function renderInvoicePdf(
  invoice: Invoice,
  creditedInvoice: NumberedInvoice | null,
): Promise<Buffer> {
  const { language, number, seller } = invoice;
  const copy = INVOICE_COPY[language];
  const createdAt = invoice.issuedAt ?? invoice.settledAt;
  const date = formatDocumentDate(createdAt, language);
  const title = copy.titles[getInvoiceTitle(invoice)];
  const subtitle = number ? `${copy.number} ${number} · ${date}` : date;

  return renderPdf({ title, subtitle, language, seller, createdAt }, pdf => {
    drawPanels(pdf, [
      createPartyRuns(
        copy.seller,
        seller.companyName,
        listSellerDetails(seller, language),
      ),
      createBuyerRuns(invoice),
    ]);
    drawPaymentFields(pdf, invoice);
    drawAmounts(pdf, invoice);
    if (creditedInvoice) {
      const creditedDate = formatDocumentDate(
        creditedInvoice.issuedAt,
        language,
      );
      drawParagraph(pdf, [
        {
          text: `${copy.creditedInvoice} ${creditedInvoice.number} (${creditedDate}).`,
          style: 'body',
        },
      ]);
    }
    drawParagraph(pdf, [
      { text: number ? copy.copyNote : copy.receiptNote, style: 'detail' },
    ]);
  });
}
