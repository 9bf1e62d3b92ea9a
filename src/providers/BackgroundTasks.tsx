import { useCurrentUser } from '@/hooks/useCurrentUser';

/** Keeps current, and so stored for offline use, what a traveller needs without having opened it. */
export function BackgroundTasks(): null {
  useCurrentUser();
  return null;
}
