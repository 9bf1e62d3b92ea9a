import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Sits above a button that calls the server, and says why it is disabled or why it failed. */
export function RequestNotice({
  errorMessage,
}: {
  errorMessage?: string;
}): ReactElement | null {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={t('offline.title')}
      />
    );
  }
  return errorMessage ? <Banner tone="error" message={errorMessage} /> : null;
}
