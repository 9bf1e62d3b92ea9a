import { useEffect, useEffectEvent } from 'react';

import { useActiveLanguage } from '@/hooks/useActiveLanguage';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';

/** Signs out when the account is deleted, and keeps the language of the customer's emails that of the app. */
export function useAccountSync(): void {
  const { account, auth } = useServices();
  const user = useCurrentUser().data;
  const language = useActiveLanguage();
  const isOnline = useIsOnline();
  const isDeleted = user === null;

  useEffect(() => {
    if (isDeleted) {
      void auth.signOut();
    }
  }, [auth, isDeleted]);

  // The stored language is no dependency: two phones in different languages would overwrite it forever.
  const saveLanguage = useEffectEvent(() => {
    if (user && isOnline && user.language !== language) {
      // A failed write is repeated at the next launch or reconnection.
      account.updateProfile(user.id, { language }).catch(() => undefined);
    }
  });
  useEffect(() => saveLanguage(), [user?.id, language, isOnline]);
}
