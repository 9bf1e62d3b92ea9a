import {
  type Booking,
  formatAmount,
  formatFullName,
  getPayableCents,
  type Seller,
} from '@corsia/domain';

import { describeBookingPrice } from '../describePrice';
import {
  addGap,
  createPartyRuns,
  drawAmountRow,
  drawHeading,
  drawPanels,
  drawParagraph,
  drawRow,
} from '../pdf/blocks';
import { renderPdf } from '../pdf/renderPdf';
import { COLORS, type Pdf, type TextRun } from '../pdf/typography';
import { formatDocumentDate, listSellerDetails } from '../vocabulary';
import { CONTRACT_COPY } from './copy';
import { listTripFields } from './listTripFields';
import { listClauses, TERMS_VERSION } from './terms';

function drawTrip(pdf: Pdf, booking: Booking): void {
  const copy = CONTRACT_COPY[booking.language];
  drawHeading(pdf, `${copy.trip} (${copy.italyTime})`);
  for (const { label, value, detail } of listTripFields(booking)) {
    const detailRuns: TextRun[] = detail
      ? [{ text: detail, style: 'detail' }]
      : [];
    drawRow(pdf, [
      { runs: [{ text: label, style: 'label' }], fraction: 0.36 },
      {
        runs: [{ text: value, style: 'strong' }, ...detailRuns],
        fraction: 0.64,
      },
    ]);
  }
  addGap(pdf);
}

function drawPrice(pdf: Pdf, booking: Booking): void {
  const { language } = booking;
  const copy = CONTRACT_COPY[language];
  drawHeading(pdf, copy.price);
  for (const { description, amountCents } of describeBookingPrice(booking)) {
    drawAmountRow(
      pdf,
      description[language],
      formatAmount(amountCents, language),
      'body',
    );
  }
  drawAmountRow(
    pdf,
    copy.total,
    formatAmount(getPayableCents(booking), language),
    'total',
  );
  addGap(pdf);
}

function drawTerms(pdf: Pdf, booking: Booking): void {
  const copy = CONTRACT_COPY[booking.language];
  const clauses = listClauses(booking).map((clause, index) => ({
    ...clause,
    number: index + 1,
  }));
  const approvedNumbers = clauses
    .filter(clause => clause.needsSpecificApproval)
    .map(clause => clause.number);

  drawHeading(pdf, copy.terms);
  for (const { number, title, text } of clauses) {
    drawParagraph(pdf, [
      { text: `${number}. ${title}`, style: 'strong' },
      { text, style: 'body' },
    ]);
  }
  const acceptance: TextRun[] = [
    { text: copy.acceptance, style: 'strong' },
    {
      text: copy.describeAcceptance(approvedNumbers.join(', ')),
      style: 'body',
    },
    { text: `${copy.version} ${TERMS_VERSION}`, style: 'detail' },
  ];
  drawPanels(pdf, [acceptance], COLORS.primaryContainer);
}

export function renderContractPdf(
  booking: Booking,
  seller: Seller,
): Promise<Buffer> {
  const { createdAt, customer, language } = booking;
  const copy = CONTRACT_COPY[language];
  const title =
    booking.type === 'rental' ? copy.rentalTitle : copy.transferTitle;
  const subtitle = `${copy.booking} ${booking.reference} · ${formatDocumentDate(createdAt, language)}`;

  return renderPdf({ title, subtitle, language, seller, createdAt }, pdf => {
    drawPanels(pdf, [
      createPartyRuns(
        copy.provider,
        seller.companyName,
        listSellerDetails(seller, language),
      ),
      createPartyRuns(copy.customer, formatFullName(customer), [
        customer.email,
        customer.phone,
      ]),
    ]);
    drawTrip(pdf, booking);
    drawPrice(pdf, booking);
    drawTerms(pdf, booking);
  });
}
