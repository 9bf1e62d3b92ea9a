import { useAppSelector } from '@/store/hooks';
import { selectUserId } from '@/store/session.slice';

/** `null` for a guest. */
export function useUserId(): string | null {
  return useAppSelector(selectUserId);
}
