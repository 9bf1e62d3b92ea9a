import type { Booking } from '@corsia/domain';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';

import type { LiveQuery } from '@/hooks/useLiveQuery';
import { useServerClock } from '@/hooks/useServerClock';
import { useServices } from '@/hooks/useServices';
import { useUserId } from '@/hooks/useUserId';
import { getUserQueryKey, useUserLiveQuery } from '@/hooks/useUserLiveQuery';

interface ListedBooking {
  data: Booking;
  updatedAt: number;
}

function findListedBooking(
  queryClient: QueryClient,
  userId: string | null,
  bookingId: string,
): ListedBooking | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: getUserQueryKey(userId, ['bookings']) })
    .flatMap(({ state }) => {
      const data = (state.data as Booking[] | undefined)?.find(
        booking => booking.id === bookingId,
      );
      return data ? { data, updatedAt: state.dataUpdatedAt } : [];
    })
    .sort((first, second) => second.data.revision - first.data.revision)[0];
}

/** A newer copy in a stored list is used until the listener reports, so a booking opens at once, also offline. */
export function useBooking(bookingId: string): LiveQuery<Booking | null> {
  const { bookings } = useServices();
  const query = useUserLiveQuery({
    queryKey: ['booking', bookingId],
    createSubscription: () => bookings.subscribeToBooking(bookingId),
    isPersisted: true,
  });
  const listed = findListedBooking(useQueryClient(), useUserId(), bookingId);

  const isListedNewer =
    listed &&
    (query.data === undefined ||
      listed.data.revision > (query.data?.revision ?? Infinity));
  return isListedNewer ? { ...query, ...listed } : query;
}

/** Returns a function that shows an operation's result without waiting for the listener. */
export function useCacheBooking(): (booking: Booking) => void {
  const queryClient = useQueryClient();
  const clock = useServerClock();

  return booking =>
    void queryClient.setQueryData<Booking | null>(
      getUserQueryKey(booking.userId, ['booking', booking.id]),
      cached =>
        cached && cached.revision >= booking.revision ? cached : booking,
      { updatedAt: clock.getNowMs() },
    );
}
