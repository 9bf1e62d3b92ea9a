import type { Booking } from '@corsia/domain';
import { useQueryClient } from '@tanstack/react-query';

import {
  type PagedLiveQuery,
  usePagedLiveQuery,
} from '@/hooks/usePagedLiveQuery';
import { useServices } from '@/hooks/useServices';
import { useUserId } from '@/hooks/useUserId';
import { getUserQueryKey } from '@/hooks/useUserLiveQuery';

const PAGE_SIZE = 20;

export function useUpcomingBookings(): PagedLiveQuery<Booking> {
  const { bookings } = useServices();
  return usePagedLiveQuery({
    queryKey: ['bookings', 'upcoming'],
    pageSize: PAGE_SIZE,
    createSubscription: bookings.subscribeToUpcomingBookings,
  });
}

/** Only the first page is stored, so without a connection the older bookings that were opened join it. */
export function usePastBookings(): PagedLiveQuery<Booking> {
  const { bookings } = useServices();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const query = usePagedLiveQuery({
    queryKey: ['bookings', 'past'],
    pageSize: PAGE_SIZE,
    createSubscription: bookings.subscribeToPastBookings,
  });

  if (!query.isStale || !query.data) {
    return query;
  }

  const listedIds = new Set(query.data.map(booking => booking.id));
  const openedBookings = queryClient
    .getQueriesData<Booking | null>({
      queryKey: getUserQueryKey(userId, ['booking']),
    })
    .flatMap(([, booking]) => booking ?? [])
    .filter(booking => !booking.isActive && !listedIds.has(booking.id));
  return {
    ...query,
    data: [...query.data, ...openedBookings].sort(
      (first, second) => second.pickupAt - first.pickupAt,
    ),
  };
}
