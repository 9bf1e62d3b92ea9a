import {
  type Booking,
  formatAmount,
  formatInteger,
  formatRomeTime,
  getPayableCents,
  type Language,
  type RentalBooking,
  TIME_PATTERN,
  type TransferBooking,
} from '@corsia/domain';

import {
  formatDocumentDate,
  PAYMENT_METHOD_NAMES,
  VEHICLE_CLASS_NAMES,
} from '../vocabulary';
import { CONTRACT_COPY } from './copy';

export interface TripField {
  label: string;
  value: string;
  detail?: string;
}

function formatDocumentDateTime(epochMs: number, language: Language): string {
  return `${formatDocumentDate(epochMs, language)} · ${formatRomeTime(epochMs, TIME_PATTERN)}`;
}

function listRentalFields(booking: RentalBooking): TripField[] {
  const { language, pickupBranch, returnBranch, vehicle } = booking;
  const copy = CONTRACT_COPY[language];
  return [
    { label: copy.vehicle, value: `${vehicle.model} ${copy.orSimilar}` },
    {
      label: copy.pickup,
      value: formatDocumentDateTime(booking.pickupAt, language),
      detail: `${pickupBranch.name}, ${pickupBranch.address}`,
    },
    {
      label: copy.return,
      value: formatDocumentDateTime(booking.returnAt, language),
      detail: `${returnBranch.name}, ${returnBranch.address}`,
    },
    {
      label: copy.includedKm,
      value: `${formatInteger(booking.includedKm, language)} km`,
    },
    {
      label: copy.deposit,
      value: formatAmount(vehicle.depositCents, language),
    },
  ];
}

function listTransferFields({
  language,
  pickupAt,
  trip,
  vehicleClass,
}: TransferBooking): TripField[] {
  const copy = CONTRACT_COPY[language];
  return [
    {
      label: copy.vehicle,
      value: VEHICLE_CLASS_NAMES[vehicleClass][language],
      detail: `${copy.passengers}: ${trip.passengers} · ${copy.luggage}: ${trip.luggage}`,
    },
    {
      label: copy.start,
      value: formatDocumentDateTime(pickupAt, language),
      detail: trip.pickup.label,
    },
    { label: copy.destination, value: trip.dropOff.label },
    ...(trip.flightNumber
      ? [{ label: copy.flight, value: trip.flightNumber }]
      : []),
    ...(trip.eventName ? [{ label: copy.event, value: trip.eventName }] : []),
  ];
}

export function listTripFields(booking: Booking): TripField[] {
  const { language } = booking;
  const copy = CONTRACT_COPY[language];
  return [
    ...(booking.type === 'rental'
      ? listRentalFields(booking)
      : listTransferFields(booking)),
    {
      label: copy.freeCancellation,
      value: formatDocumentDateTime(booking.freeCancellationEndsAt, language),
    },
    {
      label: copy.payment,
      value: formatAmount(getPayableCents(booking), language),
      detail: PAYMENT_METHOD_NAMES[booking.paymentMethod][language],
    },
  ];
}
