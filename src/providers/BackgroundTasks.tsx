import type { ReactElement } from 'react';

import { useAccountSync } from '@/modules/auth/hooks/useAccountSync';
import { useUpcomingBookings } from '@/modules/bookings/hooks/useBookingLists';
import { UpcomingContractsDownload } from '@/modules/documents/components/UpcomingContractsDownload';

/** Keeps current, and so stored for offline use, what a traveller needs without having opened it. */
export function BackgroundTasks(): ReactElement {
  useAccountSync();
  const upcomingBookings = useUpcomingBookings().data ?? [];
  return <UpcomingContractsDownload bookings={upcomingBookings} />;
}
