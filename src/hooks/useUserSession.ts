import { use } from 'react';

import { type UserSession, UserSessionContext } from '@/providers/userSession';

/** `null` for a guest. */
export function useUserSession(): UserSession | null {
  return use(UserSessionContext);
}
