import type { LocalizedText } from '../text';

interface LineAmount {
  quantity: number;
  unitCents: number;
  amountCents: number;
}

/** One row of a booking's price. Amounts include VAT. */
export type PriceLine =
  | (LineAmount & { kind: 'rental_days' | 'one_way_fee' | 'transfer' })
  | (LineAmount & { kind: 'extra'; name: LocalizedText });

export function sumAmounts(lines: readonly { amountCents: number }[]): number {
  return lines.reduce((totalCents, line) => totalCents + line.amountCents, 0);
}
