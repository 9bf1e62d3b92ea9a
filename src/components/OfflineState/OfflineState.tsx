import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState/EmptyState';

export function OfflineState({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation('common');

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('offline.title')}
      message={t('offline.message')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
