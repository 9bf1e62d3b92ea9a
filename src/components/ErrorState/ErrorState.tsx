import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';

import { EmptyState } from '../EmptyState/EmptyState';
import { useAnnouncement } from '../useAnnouncement';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('loadFailed')}
      message={message}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
