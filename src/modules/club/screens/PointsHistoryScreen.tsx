import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyState,
  ListSkeleton,
  PagedList,
  Screen,
} from '@/components';

import { PointsEntryRow } from '../components/PointsEntryRow';
import { usePointsEntries } from '../hooks/usePointsEntries';

export function PointsHistoryScreen(): ReactElement {
  const { t } = useTranslation('club');
  const entriesQuery = usePointsEntries();

  return (
    <Screen title={t('history.screenTitle')} scrollable={false} padded={false}>
      <PagedList
        query={entriesQuery}
        skeleton={<ListSkeleton rowCount={6} />}
        emptyState={
          <EmptyState
            icon="sparkles-outline"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
          />
        }
        renderItem={entry => (
          <Card padded={false}>
            <PointsEntryRow entry={entry} />
          </Card>
        )}
      />
    </Screen>
  );
}
