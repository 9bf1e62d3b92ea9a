import {
  COLORS,
  drawRuns,
  measureRuns,
  type Pdf,
  type TextRun,
} from './typography';

// Each block is drawn at `pdf.y`, moves whole to the next page when it does not fit, and leaves `pdf.y` below itself.

export const PAGE_MARGIN = 28;
const BLOCK_GAP = 14;
const COLUMN_GAP = 12;
const PANEL_PADDING = 12;
const PANEL_RADIUS = 10;
const ROW_PADDING = 5;
/** Keeps a heading on the page of the block that follows it. */
const MIN_HEIGHT_AFTER_HEADING = 90;

export interface Cell {
  runs: TextRun[];
  /** The share of the row's width. */
  fraction: number;
}

export function getContentWidth(pdf: Pdf): number {
  return pdf.page.width - 2 * PAGE_MARGIN;
}

function reserveHeight(pdf: Pdf, height: number): number {
  if (pdf.y + height > pdf.page.maxY()) {
    pdf.addPage();
  }
  return pdf.y;
}

export function addGap(pdf: Pdf): void {
  pdf.y += BLOCK_GAP;
}

export function drawHeading(pdf: Pdf, text: string): void {
  const runs: TextRun[] = [{ text, style: 'heading' }];
  const width = getContentWidth(pdf);
  const y = reserveHeight(
    pdf,
    measureRuns(pdf, runs, width) + MIN_HEIGHT_AFTER_HEADING,
  );
  drawRuns(pdf, runs, { x: PAGE_MARGIN, y, width });
  pdf.y += 3;
}

export function drawParagraph(pdf: Pdf, runs: TextRun[]): void {
  const width = getContentWidth(pdf);
  const y = reserveHeight(pdf, measureRuns(pdf, runs, width));
  drawRuns(pdf, runs, { x: PAGE_MARGIN, y, width });
  pdf.y += BLOCK_GAP / 2;
}

/** Rounded panels of equal size, side by side. */
export function drawPanels(
  pdf: Pdf,
  panels: TextRun[][],
  color = COLORS.muted,
): void {
  const panelWidth =
    (getContentWidth(pdf) + COLUMN_GAP) / panels.length - COLUMN_GAP;
  const width = panelWidth - 2 * PANEL_PADDING;
  const height =
    Math.max(...panels.map(runs => measureRuns(pdf, runs, width))) +
    2 * PANEL_PADDING;
  const y = reserveHeight(pdf, height);

  panels.forEach((runs, index) => {
    const x = PAGE_MARGIN + index * (panelWidth + COLUMN_GAP);
    pdf.roundedRect(x, y, panelWidth, height, PANEL_RADIUS).fill(color);
    drawRuns(pdf, runs, { x: x + PANEL_PADDING, y: y + PANEL_PADDING, width });
  });
  pdf.y = y + height + BLOCK_GAP;
}

export function drawRow(
  pdf: Pdf,
  cells: Cell[],
  { hasRule = true } = {},
): void {
  const rowWidth = getContentWidth(pdf);
  const height =
    Math.max(
      ...cells.map(cell =>
        measureRuns(pdf, cell.runs, cell.fraction * rowWidth),
      ),
    ) +
    2 * ROW_PADDING;
  const y = reserveHeight(pdf, height);

  let x = PAGE_MARGIN;
  for (const { runs, fraction } of cells) {
    drawRuns(pdf, runs, {
      x,
      y: y + ROW_PADDING + 1,
      width: fraction * rowWidth,
    });
    x += fraction * rowWidth;
  }
  if (hasRule) {
    pdf
      .moveTo(PAGE_MARGIN, y + height)
      .lineTo(x, y + height)
      .lineWidth(0.5)
      .stroke(COLORS.border);
  }
  pdf.y = y + height;
}

export function drawAmountRow(
  pdf: Pdf,
  label: string,
  amount: string,
  style: 'body' | 'label' | 'total',
): void {
  drawRow(
    pdf,
    [
      { runs: [{ text: label, style }], fraction: 0.72 },
      { runs: [{ text: amount, style, align: 'right' }], fraction: 0.28 },
    ],
    { hasRule: style !== 'total' },
  );
}

export function createPartyRuns(
  role: string,
  name: string,
  details: (string | null)[],
): TextRun[] {
  return [
    { text: role, style: 'overline' },
    { text: name, style: 'strong' },
    { text: details.filter(Boolean).join('\n'), style: 'detail' },
  ];
}
