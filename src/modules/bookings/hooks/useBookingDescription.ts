import {
  type Booking,
  countRentalDays,
  formatBranchRoute,
  formatRouteTitle,
  type IllustrationKey,
  type RentalBooking,
  type TransferBooking,
  VEHICLE_CLASS_SPECS,
} from '@corsia/domain';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components';

export interface BookingDescription {
  /** The car, or the route. */
  title: string;
  subtitle: string;
  icon: IconName;
  artwork: { illustrationKey: IllustrationKey; photoUrl: string | null };
}

export function useBookingDescription(booking: Booking): BookingDescription {
  const { t } = useTranslation(['bookings', 'common', 'transfer']);

  function describeRental({
    vehicle,
    pickupBranch,
    returnBranch,
    pickupAt,
    returnAt,
  }: RentalBooking): BookingDescription {
    return {
      title: vehicle.model,
      subtitle: `${formatBranchRoute(pickupBranch, returnBranch)} · ${t('common:days', { count: countRentalDays(pickupAt, returnAt) })}`,
      icon: 'key',
      artwork: {
        illustrationKey: vehicle.illustrationKey,
        photoUrl: vehicle.photoUrl,
      },
    };
  }

  function describeTransfer({
    trip,
    vehicleClass,
  }: TransferBooking): BookingDescription {
    const detail = trip.flightNumber
      ? t('flight', { flightNumber: trip.flightNumber })
      : t('passengers', { count: trip.passengers });
    return {
      title: formatRouteTitle(trip),
      subtitle: `${trip.eventName ?? t(`transfer:classes.${vehicleClass}`)} · ${detail}`,
      icon: trip.flightNumber ? 'airplane' : 'car-sport',
      artwork: {
        illustrationKey: VEHICLE_CLASS_SPECS[vehicleClass].illustrationKey,
        photoUrl: null,
      },
    };
  }

  return booking.type === 'rental'
    ? describeRental(booking)
    : describeTransfer(booking);
}
