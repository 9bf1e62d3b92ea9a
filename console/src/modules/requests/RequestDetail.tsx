import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityPanel } from '../../components/ActivityPanel';
import { Badge, type Tone } from '../../components/Badge';
import { CustomerPanel } from '../../components/CustomerPanel';
import { PageBody } from '../../components/Page';
import { Panel, type Property, PropertyList } from '../../components/Panel';
import { DetailHeader } from '../../components/SplitView';
import { useFormatters } from '../../hooks/useFormatters';
import type { RequestStatus } from './queries';

const STATUS_TONES: Record<RequestStatus, Tone> = {
  requested: 'warning',
  quoted: 'info',
  booked: 'success',
  accepted: 'success',
  closed: 'neutral',
  declined: 'neutral',
};

interface RequestDetailProps {
  request: {
    id: string;
    userId: string;
    status: RequestStatus;
    createdAt: number;
  };
  targetField: 'groupRequestId' | 'subscriptionRequestId';
  title: string;
  properties: Property[];
  actions: ReactNode;
}

export function RequestDetail({
  request,
  targetField,
  title,
  properties,
  actions,
}: RequestDetailProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <>
      <DetailHeader
        title={title}
        subtitle={t('common.receivedAt', {
          time: formatDateTime(request.createdAt),
        })}
        actions={actions}
      />
      <PageBody>
        <Panel
          title={t('requests.details')}
          accessory={
            <Badge tone={STATUS_TONES[request.status]}>
              {t(`requests.statuses.${request.status}`)}
            </Badge>
          }
        >
          <PropertyList properties={properties} />
        </Panel>
        <div className="detail-columns">
          <CustomerPanel userId={request.userId} />
          <ActivityPanel targetField={targetField} targetId={request.id} />
        </div>
      </PageBody>
    </>
  );
}
