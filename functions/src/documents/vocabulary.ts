import {
  type Booking,
  type ChargeReason,
  formatRomeTime,
  type Language,
  type LocalizedText,
  type PaymentMethod,
  type Seller,
  type VehicleClass,
} from '@corsia/domain';

// Words that both contracts and invoices print.

export const VEHICLE_CLASS_NAMES: Record<VehicleClass, LocalizedText> = {
  sedan: { en: 'Sedan', it: 'Berlina' },
  van: { en: 'Van', it: 'Van' },
  luxury: { en: 'Luxury', it: 'Lusso' },
  minibus: { en: 'Minibus', it: 'Minibus' },
};

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, LocalizedText> = {
  card: { en: 'Card', it: 'Carta' },
  apple_pay: { en: 'Apple Pay', it: 'Apple Pay' },
  revolut_pay: { en: 'Revolut Pay', it: 'Revolut Pay' },
  in_person: { en: 'In person', it: 'Di persona' },
};

export const VAT_NUMBER_LABEL: LocalizedText = { en: 'VAT no.', it: 'P. IVA' };

const SERVICE_NAMES: Record<Booking['type'], LocalizedText> = {
  rental: { en: 'Car rental', it: 'Noleggio auto' },
  transfer: { en: 'Chauffeur transfer', it: 'Transfer con autista' },
  minibus: { en: 'Minibus with driver', it: 'Minibus con autista' },
};

const CHARGE_NAMES: Record<Exclude<ChargeReason, 'trip'>, LocalizedText> = {
  cancellation_fee: {
    en: 'Late cancellation fee',
    it: 'Penale per cancellazione tardiva',
  },
  no_show: { en: 'No-show fee', it: 'Penale per mancata presentazione' },
  extra_km: { en: 'Extra kilometres', it: 'Chilometri extra' },
  fuel: { en: 'Fuel or charging', it: 'Carburante o ricarica' },
  damage: { en: 'Damage', it: 'Danni' },
  late_return: { en: 'Late return', it: 'Riconsegna in ritardo' },
  fine: { en: 'Traffic fine', it: 'Sanzione stradale' },
};

export function getChargeName(
  booking: Booking,
  reason: ChargeReason,
): LocalizedText {
  return reason === 'trip' ? SERVICE_NAMES[booking.type] : CHARGE_NAMES[reason];
}

export function formatDocumentDate(
  epochMs: number,
  language: Language,
): string {
  return formatRomeTime(epochMs, 'D MMMM YYYY', language);
}

export function listSellerDetails(
  seller: Seller,
  language: Language,
): string[] {
  return [
    seller.street,
    `${seller.postalCode} ${seller.city} (${seller.province})`,
    `${VAT_NUMBER_LABEL[language]} IT${seller.vatNumber}`,
  ];
}
