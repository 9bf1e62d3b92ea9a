import type { Invoice } from '@corsia/domain';

import type { LiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { useUserLiveQuery } from '@/hooks/useUserLiveQuery';

export function useInvoice(invoiceId: string): LiveQuery<Invoice | null> {
  const { documents } = useServices();
  return useUserLiveQuery({
    queryKey: ['invoice', invoiceId],
    createSubscription: () => documents.subscribeToInvoice(invoiceId),
    isPersisted: true,
  });
}

/** Oldest first, and empty while loading. */
export function useBookingInvoices(bookingId: string): Invoice[] {
  const { documents } = useServices();
  const { data = [] } = useUserLiveQuery({
    queryKey: ['bookingInvoices', bookingId],
    createSubscription: userId =>
      documents.subscribeToBookingInvoices(userId, bookingId),
    isPersisted: true,
  });
  return [...data].sort(
    (first, second) => first.settlementIndex - second.settlementIndex,
  );
}
