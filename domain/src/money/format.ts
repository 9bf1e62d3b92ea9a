import * as z from 'zod';

import type { Language } from '../text';

export const CENTS_PER_EURO = 100;

const MAX_AMOUNT_CENTS = 100_000 * CENTS_PER_EURO;
export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);

const SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  it: { group: '.', decimal: ',' },
};

// Intl.NumberFormat is not used: Hermes, Node and Chromium group Italian four-digit numbers differently.
export function formatInteger(value: number, language: Language): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, SEPARATORS[language].group);
}

function addCurrency(
  digits: string,
  cents: number,
  language: Language,
): string {
  const sign = cents < 0 ? '−' : '';
  return language === 'it' ? `${sign}${digits}\u00a0€` : `${sign}€${digits}`;
}

/** Always shows the cents: `€1,234.00` or `1.234,00 €`. */
export function formatAmount(cents: number, language: Language): string {
  const euros = formatInteger(
    Math.floor(Math.abs(cents) / CENTS_PER_EURO),
    language,
  );
  const fraction = String(Math.abs(cents) % CENTS_PER_EURO).padStart(2, '0');
  return addCurrency(
    `${euros}${SEPARATORS[language].decimal}${fraction}`,
    cents,
    language,
  );
}

/** Omits the cents of a whole amount: `€144`, but `€161.60`. */
export function formatPrice(cents: number, language: Language): string {
  if (cents % CENTS_PER_EURO !== 0) {
    return formatAmount(cents, language);
  }
  return addCurrency(
    formatInteger(Math.abs(cents) / CENTS_PER_EURO, language),
    cents,
    language,
  );
}
