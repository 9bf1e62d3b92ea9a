import type { ReactElement } from 'react';

import { Banner, OfflineBanner } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Sits above a button that calls the server, and says why it is disabled or why it failed. */
export function RequestNotice({
  errorMessage,
}: {
  errorMessage?: string;
}): ReactElement | null {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <OfflineBanner />;
  }
  return errorMessage ? <Banner tone="error" message={errorMessage} /> : null;
}
