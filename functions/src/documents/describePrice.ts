import {
  type Booking,
  formatAmount,
  getPayableCents,
  type InvoiceLine,
  type Language,
  type LocalizedText,
  type PriceLine,
  type Settlement,
} from '@corsia/domain';

import { getChargeName, VEHICLE_CLASS_NAMES } from './vocabulary';

const DAY_NAMES = {
  one: { en: 'day', it: 'giorno' },
  other: { en: 'days', it: 'giorni' },
};
const ONE_WAY_FEE_NAME = {
  en: 'Return to another branch',
  it: 'Riconsegna in un’altra sede',
};
const DISCOUNT_NAME = { en: 'Discount', it: 'Sconto' };
const REFUND_NAME = { en: 'Refund', it: 'Rimborso' };

function createLocalizedText(
  createText: (language: Language) => string,
): LocalizedText {
  return { en: createText('en'), it: createText('it') };
}

function describeLine(
  booking: Booking,
  line: PriceLine,
  language: Language,
): string {
  const dayName = DAY_NAMES[line.quantity === 1 ? 'one' : 'other'][language];
  const dailyRate = `${line.quantity}\u00a0${dayName} × ${formatAmount(line.unitCents, language)}`;
  const service = getChargeName(booking, 'trip')[language];

  if (line.kind === 'extra') {
    return `${line.name[language]}, ${dailyRate}`;
  }
  if (line.kind === 'one_way_fee') {
    return ONE_WAY_FEE_NAME[language];
  }
  return booking.type === 'rental'
    ? `${service}: ${booking.vehicle.model}, ${dailyRate}`
    : `${service} (${VEHICLE_CLASS_NAMES[booking.vehicleClass][language]}): ${booking.trip.pickup.label} – ${booking.trip.dropOff.label}`;
}

/** The lines add up to the amount payable. */
export function describeBookingPrice(booking: Booking): InvoiceLine[] {
  const lines = booking.priceLines.map(line => ({
    description: createLocalizedText(language =>
      describeLine(booking, line, language),
    ),
    amountCents: line.amountCents,
  }));
  return booking.discountCents > 0
    ? [
        ...lines,
        { description: DISCOUNT_NAME, amountCents: -booking.discountCents },
      ]
    : lines;
}

/** The lines add up to the settlement's amount. */
export function describeSettlement(
  booking: Booking,
  { kind, items }: Settlement,
): InvoiceLine[] {
  return items.flatMap(({ reason, amountCents }) => {
    const name = getChargeName(booking, reason);
    if (kind === 'refund') {
      return {
        description: createLocalizedText(
          language => `${REFUND_NAME[language]}: ${name[language]}`,
        ),
        amountCents,
      };
    }
    const isWholeTrip =
      reason === 'trip' && amountCents === getPayableCents(booking);
    return isWholeTrip
      ? describeBookingPrice(booking)
      : { description: name, amountCents };
  });
}
