import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataAge } from '@/hooks/useDataAge';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { LiveQuery } from '@/hooks/useLiveQuery';

import { Banner } from '../Banner/Banner';

interface StaleDataBannerProps {
  query: LiveQuery<unknown>;
}

function DataAgeBanner({ query }: StaleDataBannerProps): ReactElement {
  const { t } = useTranslation(['offline', 'common']);
  const isOnline = useIsOnline();
  const age = useDataAge(query.updatedAt);

  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t(isOnline ? 'unreachableBanner' : 'offlineBanner', { age })}
      action={
        isOnline
          ? { label: t('common:actions.retry'), onPress: query.refetch }
          : undefined
      }
    />
  );
}

/** Gives the age of stored data while `query.isStale`, and otherwise renders nothing. */
export function StaleDataBanner({
  query,
}: StaleDataBannerProps): ReactElement | null {
  return query.isStale && query.data !== undefined ? (
    <DataAgeBanner query={query} />
  ) : null;
}
