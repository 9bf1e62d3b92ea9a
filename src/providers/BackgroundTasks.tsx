import { useAccountSync } from '@/modules/auth/hooks/useAccountSync';
import { useUpcomingBookings } from '@/modules/bookings/hooks/useBookingLists';

/** Keeps current, and so stored for offline use, what a traveller needs without having opened it. */
export function BackgroundTasks(): null {
  useAccountSync();
  useUpcomingBookings();
  return null;
}
