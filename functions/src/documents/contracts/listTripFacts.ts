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

export interface TripFact {
  label: string;
  value: string;
  detail?: string;
}

function formatMoment(epochMs: number, language: Language): string {
  return `${formatDocumentDate(epochMs, language)} · ${formatRomeTime(epochMs, TIME_PATTERN)}`;
}

function listRentalFacts(booking: RentalBooking): TripFact[] {
  const { language, pickupBranch, returnBranch, vehicle } = booking;
  const copy = CONTRACT_COPY[language];
  return [
    { label: copy.vehicle, value: `${vehicle.model} ${copy.orSimilar}` },
    {
      label: copy.pickup,
      value: formatMoment(booking.pickupAt, language),
      detail: `${pickupBranch.name}, ${pickupBranch.address}`,
    },
    {
      label: copy.return,
      value: formatMoment(booking.returnAt, language),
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

function listTransferFacts({
  language,
  pickupAt,
  trip,
  vehicleClass,
}: TransferBooking): TripFact[] {
  const copy = CONTRACT_COPY[language];
  return [
    {
      label: copy.vehicle,
      value: VEHICLE_CLASS_NAMES[vehicleClass][language],
      detail: `${copy.passengers}: ${trip.passengers} · ${copy.luggage}: ${trip.luggage}`,
    },
    {
      label: copy.start,
      value: formatMoment(pickupAt, language),
      detail: trip.pickup.label,
    },
    { label: copy.destination, value: trip.dropOff.label },
    ...(trip.flightNumber
      ? [{ label: copy.flight, value: trip.flightNumber }]
      : []),
    ...(trip.eventName ? [{ label: copy.event, value: trip.eventName }] : []),
  ];
}

export function listTripFacts(booking: Booking): TripFact[] {
  const { language } = booking;
  const copy = CONTRACT_COPY[language];
  return [
    ...(booking.type === 'rental'
      ? listRentalFacts(booking)
      : listTransferFacts(booking)),
    {
      label: copy.freeCancellation,
      value: formatMoment(booking.freeCancellationEndsAt, language),
    },
    {
      label: copy.payment,
      value: formatAmount(getPayableCents(booking), language),
      detail: PAYMENT_METHOD_NAMES[booking.paymentMethod][language],
    },
  ];
}
