import {
  buildRentalBooking,
  buildTransferBooking,
} from '../../../../test/factories/booking';
import { readPdfText } from '../../../../test/functions/support/readPdfText';
import { TEST_SETTINGS } from '../../../../test/functions/support/testSettings';
import { renderContractPdf } from './renderContractPdf';

const { seller } = TEST_SETTINGS;

function createNameOverrides(firstName, lastName) {
  return {
    customer: { ...buildRentalBooking().customer, firstName, lastName },
  };
}

describe('an English rental contract', () => {
  let text;

  beforeAll(async () => {
    const booking = buildRentalBooking({
      discountCents: 1_000,
      ...createNameOverrides('Łukasz Żółć', '<b>&"'),
    });
    text = readPdfText(await renderContractPdf(booking, seller));
  });

  test.each([
    ['the name as typed', 'Łukasz Żółć <b>&"'],
    ['the pickup in Italy time', '14 January 2027 · 10:00'],
    ['the amount payable', 'Total, VAT included €134.00'],
    ['the deposit', 'we hold €500.00'],
    [
      'the distance terms',
      'includes 600 km. Each further kilometre costs €0.25',
    ],
    [
      'the cancellation terms',
      'until 24 hours before the booked pickup time. After that we charge 50%',
    ],
    ['the ZTL terms', 'limited traffic zones (ZTL)'],
    [
      'the clauses that need express approval',
      'expressly approve clauses 2, 5, 6, 8.',
    ],
  ])('states %s', (_subject, expectedText) => {
    expect(text).toContain(expectedText);
  });
});

describe('an Italian transfer contract', () => {
  let text;

  beforeAll(async () => {
    const booking = buildTransferBooking({
      language: 'it',
      ...createNameOverrides("Niccolò D'Alò", '王'),
    });
    text = readPdfText(await renderContractPdf(booking, seller));
  });

  test.each([
    [
      'the name, transliterating a script that the font lacks',
      "Niccolò D'Alò Wang",
    ],
    ['the amount payable', 'Totale, IVA inclusa 120,00 €'],
    ['the waiting time at an airport', 'attende 60 minuti'],
    ['the terms of payment in person', 'Paghi l’autista a fine viaggio'],
  ])('states %s', (_subject, expectedText) => {
    expect(text).toContain(expectedText);
  });
});

test('draws a decomposed name with precomposed letters', async () => {
  const booking = buildTransferBooking(
    createNameOverrides('Lucía'.normalize('NFD'), 'Rossi'),
  );

  expect(readPdfText(await renderContractPdf(booking, seller))).toContain(
    'Lucía Rossi',
  );
});

test('renders the same bytes for the same booking', async () => {
  const first = await renderContractPdf(buildTransferBooking(), seller);
  const second = await renderContractPdf(buildTransferBooking(), seller);

  expect(first.equals(second)).toBe(true);
});
