import type { Booking } from '@corsia/domain';

import {
  type PagedLiveQuery,
  usePagedLiveQuery,
} from '@/hooks/usePagedLiveQuery';
import { useServices } from '@/hooks/useServices';

const PAGE_SIZE = 20;

export function useUpcomingBookings(): PagedLiveQuery<Booking> {
  const { bookings } = useServices();
  return usePagedLiveQuery({
    queryKey: ['bookings', 'upcoming'],
    pageSize: PAGE_SIZE,
    createSubscription: bookings.subscribeToUpcomingBookings,
  });
}

export function usePastBookings(): PagedLiveQuery<Booking> {
  const { bookings } = useServices();
  return usePagedLiveQuery({
    queryKey: ['bookings', 'past'],
    pageSize: PAGE_SIZE,
    createSubscription: bookings.subscribeToPastBookings,
  });
}
