import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';

import { OfflineBanner } from '../OfflineBanner/OfflineBanner';
import { RequestError } from '../RequestError/RequestError';

/** Sits above a button that calls the server, and says why it is disabled or why it failed. */
export function RequestNotice({
  error,
}: {
  error: Error | null;
}): ReactElement {
  const isOnline = useIsOnline();

  return isOnline ? <RequestError error={error} /> : <OfflineBanner />;
}
