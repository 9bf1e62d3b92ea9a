import { formatFullName } from '@corsia/domain';
import { MousePointerClick, ShieldCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import * as z from 'zod';

import { EmptyState } from '../../components/EmptyState';
import { FilterSelect } from '../../components/FilterSelect';
import { PageHeader } from '../../components/Page';
import { ListContent } from '../../components/QueryContent';
import { QueueLink, SplitView } from '../../components/SplitView';
import { useLiveList } from '../../hooks/useLiveList';
import { useQueueTimeFormatter } from '../../hooks/useQueueTimeFormatter';
import { useUrlState } from '../../hooks/useUrlState';
import { CheckView } from './CheckView';
import { createChecksQuery } from './queries';

const statusSchema = z.enum(['pending', 'verified', 'rejected']);

export function IdentityPage(): ReactElement {
  const { t } = useTranslation();
  const formatQueueTime = useQueueTimeFormatter();
  const { checkId } = useParams();
  const [status, setStatus] = useUrlState('status', statusSchema, 'pending');
  const queue = useLiveList(createChecksQuery(status));

  return (
    <>
      <PageHeader
        title={t('identity.title')}
        actions={
          <FilterSelect
            label={t('common.status')}
            value={status}
            values={statusSchema.options}
            getLabel={value => t(`identity.statuses.${value}`)}
            onChange={setStatus}
          />
        }
      />
      <SplitView
        listLabel={t('identity.queue')}
        list={
          <ListContent
            list={queue}
            empty={
              <EmptyState
                icon={ShieldCheck}
                title={t('identity.empty.title')}
                description={t('identity.empty.description')}
              />
            }
          >
            {checks =>
              checks.map(({ id, customer, createdAt, isLicenceOnly }) => (
                <QueueLink
                  key={id}
                  path={`/identity/${id}`}
                  title={formatFullName(customer)}
                  timeText={formatQueueTime(createdAt)}
                  summary={
                    isLicenceOnly ? t('identity.licenceOnly') : customer.email
                  }
                />
              ))
            }
          </ListContent>
        }
      >
        {checkId ? (
          <CheckView key={checkId} checkId={checkId} />
        ) : (
          <EmptyState
            icon={MousePointerClick}
            title={t('identity.select.title')}
            description={t('identity.select.description')}
          />
        )}
      </SplitView>
    </>
  );
}
