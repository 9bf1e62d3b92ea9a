import {
  formatBranchRoute,
  formatRouteTitle,
  VEHICLE_CLASS_SPECS,
} from '@corsia/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { CheckoutTrip } from '@/store/checkout.slice';

import type { TripSummary } from '../components/TripSummaryCard';

export function useTripSummary(trip: CheckoutTrip): TripSummary {
  const { t } = useTranslation('transfer');
  const { formatDateTime, formatPeriod } = useFormatters();

  if (trip.type === 'rental') {
    const { vehicle, pickupBranch, returnBranch, search } = trip;
    return {
      title: vehicle.model,
      subtitle: formatBranchRoute(pickupBranch, returnBranch),
      schedule: formatPeriod(search.pickupAt, search.returnAt),
      artwork: {
        illustrationKey: vehicle.illustrationKey,
        photoUrl: vehicle.photoUrl,
      },
    };
  }
  return {
    title: t(`classes.${trip.vehicleClass}`),
    subtitle: formatRouteTitle(trip.quote.trip),
    schedule: formatDateTime(trip.quote.pickupAt),
    artwork: {
      illustrationKey: VEHICLE_CLASS_SPECS[trip.vehicleClass].illustrationKey,
      photoUrl: null,
    },
  };
}
