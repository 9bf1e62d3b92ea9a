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

/** The net amount of each line. Rounding the running total makes them add up to the net of the whole. */
export function allocateNetAmounts(
  grossAmountsCents: readonly number[],
  ratePercent: number,
): number[] {
  let runningGrossCents = 0;
  return grossAmountsCents.map(grossCents => {
    const previousNetCents = splitVat(runningGrossCents, ratePercent).netCents;
    runningGrossCents += grossCents;
    return splitVat(runningGrossCents, ratePercent).netCents - previousNetCents;
  });
}
