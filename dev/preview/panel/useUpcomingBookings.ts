import type { Booking } from '@corsia/domain';
import { useQuery } from '@tanstack/react-query';
import { limit, orderBy, where } from 'firebase/firestore';

import { listAsAgent } from './agentClient';
import { useCustomerId } from './previewContext';

const MAX_BOOKING_COUNT = 5;
const REFETCH_INTERVAL_MS = 2_000;

/** The next bookings of the customer who is signed in on the phone. */
export function useUpcomingBookings(): Booking[] {
  const customerId = useCustomerId();
  const { data = [] } = useQuery({
    queryKey: ['upcomingBookings', customerId],
    queryFn: () =>
      listAsAgent(
        'bookings',
        where('userId', '==', customerId),
        where('isActive', '==', true),
        orderBy('pickupAt'),
        limit(MAX_BOOKING_COUNT),
      ),
    enabled: customerId !== null,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  return data;
}
