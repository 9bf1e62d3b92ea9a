import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, Screen, Skeleton } from '@/components';
import type { RootScreenProps } from '@/navigation/types';
import { homeActions } from '@/store/home.slice';
import { useAppDispatch } from '@/store/hooks';
import { radii } from '@/theme';

import { RequestCard } from '../components/RequestCard';
import { useSubscriptionRequests } from '../hooks/useSubscriptionRequests';

export function SubscriptionRequestsScreen({
  navigation,
}: RootScreenProps<'SubscriptionRequests'>): ReactElement {
  const { t } = useTranslation('subscription');
  const dispatch = useAppDispatch();
  const requestsQuery = useSubscriptionRequests();

  function openForm(): void {
    dispatch(homeActions.setSegment('subscription'));
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (
    <Screen title={t('requests.title')} scrollable={false} padded={false}>
      <PagedList
        query={requestsQuery}
        skeleton={<Skeleton height={320} radius={radii.card} />}
        emptyState={
          <EmptyState
            illustrationKey="hatchback-silver"
            title={t('requests.empty.title')}
            message={t('requests.empty.message')}
            action={{ label: t('requests.empty.action'), onPress: openForm }}
          />
        }
        renderItem={request => <RequestCard request={request} />}
      />
    </Screen>
  );
}
