import type { Refusal } from '@corsia/domain';
import type { ReactElement } from 'react';

import { useErrorMessage } from '@/hooks/useErrorMessage';

import { Banner } from '../Banner/Banner';

export function RequestError({
  error,
}: {
  error: Error | Refusal | null;
}): ReactElement | null {
  const getErrorMessage = useErrorMessage();

  return error && <Banner tone="error" message={getErrorMessage(error)} />;
}
