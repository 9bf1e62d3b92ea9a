import type { Booking } from '@corsia/domain';
import type { ReactElement } from 'react';

import { RouteStops } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import { useBookingDescription } from '../hooks/useBookingDescription';

export function BookingStops({ booking }: { booking: Booking }): ReactElement {
  const { formatDateTime } = useFormatters();
  const { subtitle } = useBookingDescription(booking);

  if (booking.type === 'rental') {
    return (
      <RouteStops
        origin={{
          title: formatDateTime(booking.pickupAt),
          subtitle: booking.pickupBranch.name,
        }}
        destination={{
          title: formatDateTime(booking.returnAt),
          subtitle: booking.returnBranch.name,
        }}
      />
    );
  }
  return (
    <RouteStops
      origin={{
        title: booking.trip.pickup.label,
        subtitle: formatDateTime(booking.pickupAt),
      }}
      destination={{ title: booking.trip.dropOff.label, subtitle }}
    />
  );
}
