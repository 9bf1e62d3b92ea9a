import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from '../Banner/Banner';

/** Explains a disabled action while the phone is offline. Renders nothing otherwise. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  return isOnline ? null : (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t('offline.title')}
    />
  );
}
