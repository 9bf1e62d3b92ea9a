import type { Collections } from '@corsia/domain';
import { Inbox, MousePointerClick } from 'lucide-react';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import * as z from 'zod';

import { EmptyState } from '../../components/EmptyState';
import { FilterSelect } from '../../components/FilterSelect';
import { PageHeader, PageTabs } from '../../components/Page';
import { DocumentContent, ListContent } from '../../components/QueryContent';
import { SplitView } from '../../components/SplitView';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useLiveList } from '../../hooks/useLiveList';
import { useUrlState } from '../../hooks/useUrlState';
import {
  createRequestsQuery,
  type RequestCollectionName,
  type RequestStatus,
} from './queries';

type RequestComponent<Name extends RequestCollectionName> = ComponentType<{
  request: Collections[Name];
}>;

interface SelectedRequestProps<Name extends RequestCollectionName> {
  collection: Name;
  view: RequestComponent<Name>;
}

function SelectedRequest<Name extends RequestCollectionName>({
  collection,
  view: View,
  requestId,
}: SelectedRequestProps<Name> & { requestId: string }): ReactElement {
  const requestQuery = useLiveDocument(collection, requestId);
  return (
    <DocumentContent query={requestQuery}>
      {request => <View request={request} />}
    </DocumentContent>
  );
}

interface RequestsLayoutProps<
  Name extends RequestCollectionName,
> extends SelectedRequestProps<Name> {
  statuses: readonly RequestStatus[];
  link: RequestComponent<Name>;
}

export function RequestsLayout<Name extends RequestCollectionName>({
  collection,
  statuses,
  link: RequestLink,
  view,
}: RequestsLayoutProps<Name>): ReactElement {
  const { t } = useTranslation();
  const { requestId } = useParams();
  const [status, setStatus] = useUrlState(
    'status',
    z.enum(statuses),
    'requested',
  );
  const queue = useLiveList(createRequestsQuery(collection, status));
  const waitingGroups = useLiveList(
    createRequestsQuery('groupRequests', 'requested'),
  );
  const waitingSubscriptions = useLiveList(
    createRequestsQuery('subscriptionRequests', 'requested'),
  );
  const tabs = [
    {
      path: '/requests/groups',
      label: t('requests.groups.title'),
      queue: waitingGroups,
    },
    {
      path: '/requests/subscriptions',
      label: t('requests.subscriptions.title'),
      queue: waitingSubscriptions,
    },
  ];

  return (
    <>
      <PageHeader
        title={t('requests.title')}
        accessory={<PageTabs label={t('requests.title')} tabs={tabs} />}
        actions={
          <FilterSelect
            label={t('common.status')}
            value={status}
            values={statuses}
            getLabel={value => t(`requests.statuses.${value}`)}
            onChange={setStatus}
          />
        }
      />
      <SplitView
        listLabel={t('requests.queue')}
        list={
          <ListContent
            list={queue}
            empty={
              <EmptyState
                icon={Inbox}
                title={t('requests.empty.title')}
                description={t('requests.empty.description')}
              />
            }
          >
            {requests =>
              requests.map(request => (
                <RequestLink key={request.id} request={request} />
              ))
            }
          </ListContent>
        }
      >
        {requestId ? (
          <SelectedRequest
            key={requestId}
            collection={collection}
            view={view}
            requestId={requestId}
          />
        ) : (
          <EmptyState
            icon={MousePointerClick}
            title={t('requests.select.title')}
            description={t('requests.select.description')}
          />
        )}
      </SplitView>
    </>
  );
}
