import unidecode from 'unidecode';

export type Pdf = PDFKit.PDFDocument;

export const COLORS = {
  text: '#0B1C2D',
  secondary: '#56636F',
  primary: '#0A6A4B',
  primaryDark: '#053B2B',
  primaryContainer: '#E5F3EC',
  muted: '#F4F7F5',
  border: '#E1E7E4',
  onPrimary: '#FFFFFF',
};

const TEXT_STYLES = {
  title: { font: 'bold', size: 22, color: COLORS.onPrimary },
  wordmark: { font: 'bold', size: 15, color: COLORS.onPrimary },
  subtitle: { font: 'regular', size: 10.5, color: COLORS.onPrimary },
  heading: { font: 'bold', size: 13, color: COLORS.text },
  total: { font: 'bold', size: 13, color: COLORS.primary },
  strong: { font: 'semiBold', size: 10.5, color: COLORS.text },
  body: { font: 'regular', size: 10.5, color: COLORS.text },
  label: { font: 'regular', size: 10.5, color: COLORS.secondary },
  detail: { font: 'regular', size: 9, color: COLORS.secondary },
  overline: { font: 'semiBold', size: 8, color: COLORS.secondary },
  footer: { font: 'regular', size: 7.5, color: COLORS.secondary },
};
export type TextStyle = keyof typeof TEXT_STYLES;

export interface TextRun {
  text: string;
  style: TextStyle;
  align?: 'left' | 'right';
}

export interface Frame {
  x: number;
  y: number;
  width: number;
}

const LINE_GAP = 2;
const TABULAR_FIGURES: PDFKit.Mixins.OpenTypeFeatures[] = ['tnum'];

/** Inter has no glyphs for emoji, or for scripts other than these. */
const UNSUPPORTED_TEXT =
  /(?:[^\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Common}\p{Script=Inherited}]|\p{Emoji_Presentation})+/gu;

function prepareText(pdf: Pdf, { text, style }: TextRun): string {
  const { font, size, color } = TEXT_STYLES[style];
  pdf.font(font).fontSize(size).fillColor(color);
  // The fonts draw a precomposed letter, and do not compose one from its parts.
  const supportedText = text
    .normalize('NFC')
    .replace(UNSUPPORTED_TEXT, match => unidecode(match));
  return style === 'overline' ? supportedText.toUpperCase() : supportedText;
}

/** The height of `runs`, each starting on a new line. */
export function measureRuns(
  pdf: Pdf,
  runs: readonly TextRun[],
  width: number,
): number {
  return runs.reduce(
    (height, run) =>
      height +
      pdf.heightOfString(prepareText(pdf, run), { width, lineGap: LINE_GAP }),
    0,
  );
}

/** Never breaks the page: call `reserveHeight` first. */
export function drawRuns(
  pdf: Pdf,
  runs: readonly TextRun[],
  { x, y, width }: Frame,
): void {
  pdf.y = y;
  for (const run of runs) {
    pdf.text(prepareText(pdf, run), x, pdf.y, {
      width,
      height: pdf.page.height,
      align: run.align,
      features: run.align === 'right' ? TABULAR_FIGURES : undefined,
      lineGap: LINE_GAP,
    });
  }
}
