import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';

export function RequestError({
  error,
}: {
  error: Error | null;
}): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error && <Banner tone="error" message={getErrorMessage(error)} />;
}
