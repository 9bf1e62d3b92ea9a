import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { ErrorState } from '../ErrorState/ErrorState';
import { OfflineState } from '../OfflineState/OfflineState';
import { styles } from './styles';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `query.data` whenever it exists, so a failed refresh never hides cached data. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  function retryQuery(): void {
    query.refetch();
  }

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return <OfflineState onRetry={retryQuery} />;
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={retryQuery} />;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.skeleton}
    >
      {skeleton}
    </View>
  );
}
