import { CENTS_PER_EURO, type Language } from '@corsia/domain';

// Each parser returns NaN for text that it cannot read, which the operation's schema then refuses.

/** Digits, optionally in groups of three with one kind of separator. */
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}(\.\d{3})+|[1-9]\d{0,2}(,\d{3})+)$/;
const AMOUNT_PATTERN = /^(.*?)(?:[.,](\d{1,2}))?$/;
const DECIMAL_PATTERN = /^-?\d+([.,]\d+)?$/;

/** Reads `12500`, `12.500`, `12,500` and `12 500`. */
export function parseInteger(text: string): number {
  const compactText = text.replace(/\s/g, '');
  return INTEGER_PATTERN.test(compactText)
    ? Number(compactText.replace(/[.,]/g, ''))
    : NaN;
}

/** Reads euros in either language's notation. A final separator before one or two digits is the decimal one. */
export function parseAmountCents(text: string): number {
  const [, euros = '', fraction = ''] =
    AMOUNT_PATTERN.exec(text.replace(/[€\s]/g, '')) ?? [];
  return parseInteger(euros) * CENTS_PER_EURO + Number(fraction.padEnd(2, '0'));
}

export function parseDecimal(text: string): number {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(',', '.'))
    : NaN;
}

/** The text of an amount field: `48.00` or `48,00`. */
export function formatAmountText(cents: number, language: Language): string {
  const text = (cents / CENTS_PER_EURO).toFixed(2);
  return language === 'it' ? text.replace('.', ',') : text;
}
