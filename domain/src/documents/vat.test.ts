import fc from 'fast-check';

import { allocateNetAmounts, splitVat } from './vat';

const SEED = { seed: 2027 };
const grossCents = fc.integer({ min: 1, max: 10_000_000 });
const ratePercent = fc.constantFrom(10, 22);

test.each([
  [4_500, 22, 3_689, 811],
  [12_000, 10, 10_909, 1_091],
  [1, 22, 1, 0],
])(
  'splits %i cents at %i%% into %i and %i',
  (gross, rate, netCents, vatCents) => {
    expect(splitVat(gross, rate)).toEqual({ netCents, vatCents });
  },
);

test('splits any amount into whole cents that add up to it', () => {
  fc.assert(
    fc.property(grossCents, ratePercent, (gross, rate) => {
      const { netCents, vatCents } = splitVat(gross, rate);
      return (
        Number.isInteger(netCents) &&
        vatCents >= 0 &&
        netCents + vatCents === gross
      );
    }),
    SEED,
  );
});

test('keeps the VAT within the cent of the rate that SdI tolerates', () => {
  fc.assert(
    fc.property(grossCents, ratePercent, (gross, rate) => {
      const { netCents, vatCents } = splitVat(gross, rate);
      return Math.abs((netCents * rate) / 100 - vatCents) < 1;
    }),
    SEED,
  );
});

test('allocates net amounts that add up to the net of the total', () => {
  const amounts = fc.array(fc.integer({ min: -5_000, max: 500_000 }), {
    minLength: 1,
  });
  const sum = values => values.reduce((total, value) => total + value, 0);

  fc.assert(
    fc.property(amounts, ratePercent, (amountsCents, rate) => {
      const lines = allocateNetAmounts(
        amountsCents.map(amountCents => ({ amountCents })),
        rate,
      );
      return (
        sum(lines.map(line => line.netCents)) ===
        splitVat(sum(amountsCents), rate).netCents
      );
    }),
    SEED,
  );
});
