import type { Booking } from '../booking';

/** A booking's rate also applies to its fees and charges. */
export const VAT_RATE_PERCENT: Record<Booking['type'], number> = {
  rental: 22,
  transfer: 10,
  minibus: 10,
};

export interface VatSplit {
  netCents: number;
  vatCents: number;
}

/** Rounds the net amount half up. The VAT is the remainder, so that both add up to `grossCents`. */
export function splitVat(grossCents: number, ratePercent: number): VatSplit {
  const netCents = Math.round((grossCents * 100) / (100 + ratePercent));
  return { netCents, vatCents: grossCents - netCents };
}

/** Adds each line's net amount. Rounding the running total makes them add up to the net of the whole. */
export function allocateNetAmounts<Line extends { amountCents: number }>(
  lines: readonly Line[],
  ratePercent: number,
): (Line & { netCents: number })[] {
  let runningGrossCents = 0;
  return lines.map(line => {
    const previousNetCents = splitVat(runningGrossCents, ratePercent).netCents;
    runningGrossCents += line.amountCents;
    const { netCents } = splitVat(runningGrossCents, ratePercent);
    return { ...line, netCents: netCents - previousNetCents };
  });
}
