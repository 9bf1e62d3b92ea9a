import { buffer } from 'node:stream/consumers';

import type { Language, Seller } from '@corsia/domain';

import { getContentWidth, PAGE_MARGIN } from './blocks';
import { COLORS, drawRuns, type Pdf } from './typography';

const HEADER_HEIGHT = 112;
const FOOTER_HEIGHT = 40;
const LOGO_PATH = 'M39 9H24a15 15 0 0 0 0 30h15';
const ROAD_PATH = 'M300 40C170 30 150 130 40 300';

export interface PdfFrame {
  title: string;
  subtitle: string;
  language: Language;
  seller: Seller;
  /** The only time in the file, so that equal input gives equal bytes. */
  createdAt: number;
}

function drawLogo(pdf: Pdf): void {
  pdf
    .save()
    .translate(PAGE_MARGIN - 2, 20)
    .scale(0.46)
    .lineCap('round');
  pdf.path(LOGO_PATH).lineWidth(11).stroke(COLORS.onPrimary);
  pdf
    .path(LOGO_PATH)
    .lineWidth(1.8)
    .dash(4.2, { space: 5.1 })
    .stroke(COLORS.primaryDark);
  pdf.restore();
  drawRuns(pdf, [{ text: 'Corsia', style: 'wordmark' }], {
    x: PAGE_MARGIN + 24,
    y: 22,
    width: 100,
  });
}

function drawHeader(pdf: Pdf, { title, subtitle }: PdfFrame): void {
  const { width } = pdf.page;
  const gradient = pdf
    .linearGradient(0, 0, 0, HEADER_HEIGHT)
    .stop(0, COLORS.primaryDark)
    .stop(1, COLORS.primary);
  pdf.rect(0, 0, width, HEADER_HEIGHT).fill(gradient);

  pdf
    .save()
    .rect(0, 0, width, HEADER_HEIGHT)
    .clip()
    .translate(width - 156, 0)
    .scale(0.6);
  pdf
    .path(ROAD_PATH)
    .lineWidth(74)
    .strokeOpacity(0.06)
    .stroke(COLORS.onPrimary);
  pdf
    .path(ROAD_PATH)
    .lineWidth(2.5)
    .dash(14, { space: 14 })
    .strokeOpacity(0.2)
    .stroke(COLORS.onPrimary);
  pdf.restore();

  drawLogo(pdf);
  drawRuns(
    pdf,
    [
      { text: title, style: 'title' },
      { text: subtitle, style: 'subtitle' },
    ],
    { x: PAGE_MARGIN, y: 56, width: getContentWidth(pdf) },
  );
  pdf.y = HEADER_HEIGHT + 16;
}

function drawFooters(pdf: Pdf, { companyName, email, phone }: Seller): void {
  const pageCount = pdf.bufferedPageRange().count;
  const frame = {
    x: PAGE_MARGIN,
    y: pdf.page.height - 26,
    width: getContentWidth(pdf),
  };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    drawRuns(
      pdf,
      [{ text: `${companyName} · ${email} · ${phone}`, style: 'footer' }],
      frame,
    );
    drawRuns(
      pdf,
      [
        {
          text: `${pageIndex + 1} / ${pageCount}`,
          style: 'footer',
          align: 'right',
        },
      ],
      frame,
    );
  }
}

/** The pages are A5: legible on a phone without zooming, and in the proportions of A4 for printing. */
export async function renderPdf(
  frame: PdfFrame,
  drawContent: (pdf: Pdf) => void,
): Promise<Buffer> {
  // Loaded on first use, so that the functions which render nothing start faster.
  const [{ default: PDFDocument }, { FONT_PATHS }] = await Promise.all([
    import('pdfkit'),
    import('./fontFiles'),
  ]);

  const pdf = new PDFDocument({
    size: 'A5',
    margins: {
      top: PAGE_MARGIN,
      right: PAGE_MARGIN,
      bottom: FOOTER_HEIGHT,
      left: PAGE_MARGIN,
    },
    // The default is Helvetica, whose metrics would be parsed and never used.
    font: '',
    bufferPages: true,
    lang: frame.language,
    displayTitle: true,
    info: {
      Title: `${frame.title} · ${frame.subtitle}`,
      Author: frame.seller.companyName,
      CreationDate: new Date(frame.createdAt),
    },
  });
  for (const [name, path] of Object.entries(FONT_PATHS)) {
    pdf.registerFont(name, path);
  }

  drawHeader(pdf, frame);
  drawContent(pdf);
  drawFooters(pdf, frame.seller);
  pdf.end();
  return buffer(pdf);
}
