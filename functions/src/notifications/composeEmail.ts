import type { Language, Seller } from '@corsia/domain';
import escapeHtml from 'escape-html';

import type { Email } from '../providers/mailer';

/** Every field is plain text. */
export interface EmailContent {
  to: string;
  language: Language;
  subject: string;
  heading: string;
  paragraphs: string[];
  /** Shown large after the paragraphs: a one-time code or a booking reference. */
  highlight?: { label: string; value: string };
  footnote?: string;
}

// Email clients ignore style sheets, so the styles are inline.
const STYLES = {
  page: 'margin:0;padding:24px 12px;background:#F4F7F5;color:#0B1C2D;font-family:Inter,-apple-system,Segoe UI,Roboto,Arial,sans-serif',
  table: 'width:100%;max-width:520px;margin:0 auto',
  header:
    'padding:22px 28px;border-radius:20px 20px 0 0;background:#0A6A4B;color:#FFFFFF;font-size:22px;font-weight:700',
  content:
    'padding:28px 28px 16px;border-radius:0 0 20px 20px;background:#FFFFFF',
  heading: 'margin:0 0 12px;font-size:22px;line-height:28px',
  paragraph: 'margin:0 0 12px;font-size:15px;line-height:22px',
  highlight:
    'margin:20px 0;padding:16px;border-radius:14px;background:#E5F3EC;color:#0A6A4B;font-size:13px;text-align:center',
  highlightValue: 'font-size:28px;line-height:38px;letter-spacing:4px',
  footnote: 'margin:0 0 12px;color:#56636F;font-size:13px;line-height:18px',
  footer:
    'padding:20px 28px;color:#56636F;font-size:12px;line-height:18px;text-align:center',
};

function formatSellerLines(seller: Seller): string[] {
  return [
    `${seller.companyName} · ${seller.street}, ${seller.postalCode} ${seller.city} (${seller.province})`,
    `P. IVA ${seller.vatNumber} · ${seller.email} · ${seller.phone}`,
  ];
}

function renderHtml(content: EmailContent, sellerLines: string[]): string {
  const { highlight, footnote } = content;
  const blocks = [
    `<h1 style="${STYLES.heading}">${escapeHtml(content.heading)}</h1>`,
    ...content.paragraphs.map(
      paragraph =>
        `<p style="${STYLES.paragraph}">${escapeHtml(paragraph)}</p>`,
    ),
    highlight &&
      `<p style="${STYLES.highlight}">${escapeHtml(highlight.label)}<br><strong style="${STYLES.highlightValue}">${escapeHtml(highlight.value)}</strong></p>`,
    footnote && `<p style="${STYLES.footnote}">${escapeHtml(footnote)}</p>`,
  ];
  return `<!doctype html>
<html lang="${content.language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(content.subject)}</title></head>
<body style="${STYLES.page}">
<table role="presentation" cellpadding="0" cellspacing="0" style="${STYLES.table}">
<tr><td style="${STYLES.header}">Corsia</td></tr>
<tr><td style="${STYLES.content}">${blocks.filter(Boolean).join('\n')}</td></tr>
<tr><td style="${STYLES.footer}">${sellerLines.map(escapeHtml).join('<br>')}</td></tr>
</table>
</body>
</html>`;
}

function renderText(content: EmailContent, sellerLines: string[]): string {
  const { highlight } = content;
  return [
    content.heading,
    ...content.paragraphs,
    highlight && `${highlight.label}: ${highlight.value}`,
    content.footnote,
    sellerLines.join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Puts `content` in Corsia's layout, as HTML and as plain text. */
export function composeEmail(seller: Seller, content: EmailContent): Email {
  const sellerLines = formatSellerLines(seller);
  return {
    to: content.to,
    subject: content.subject,
    text: renderText(content, sellerLines),
    html: renderHtml(content, sellerLines),
  };
}
