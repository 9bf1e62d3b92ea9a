import {
  formatFullName,
  formatRouteTitle,
  type GroupRequest,
} from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { QueueLink } from '../../components/SplitView';
import { OperationDialog } from '../../forms/OperationDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { useQueueTimeFormatter } from '../../hooks/useQueueTimeFormatter';
import { useTripProperties } from '../bookings/detail/useTripProperties';
import { GroupQuoteDialog } from './GroupQuoteDialog';
import { RequestDetail } from './RequestDetail';
import { RequestsLayout } from './RequestsLayout';

function GroupRequestLink({
  request: { id, customer, createdAt, trip },
}: {
  request: GroupRequest;
}): ReactElement {
  const formatQueueTime = useQueueTimeFormatter();
  return (
    <QueueLink
      path={`/requests/groups/${id}`}
      title={formatFullName(customer)}
      timeText={formatQueueTime(createdAt)}
      summary={formatRouteTitle(trip)}
    />
  );
}

function GroupRequestView({
  request,
}: {
  request: GroupRequest;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormatters();
  const tripProperties = useTripProperties(request);
  const [openDialog, setOpenDialog] = useState<'quote' | 'closure' | null>(
    null,
  );
  const { answer, status } = request;

  return (
    <>
      <RequestDetail
        request={request}
        targetField="groupRequestId"
        title={formatRouteTitle(request.trip)}
        properties={[
          ...tripProperties,
          {
            label: t('bookings.trip.flight'),
            value: request.trip.flightNumber,
          },
          {
            label: t('common.reason'),
            value: t(`requests.groups.reasons.${request.reason}`),
          },
          { label: t('requests.groups.note'), value: request.note },
          {
            label: t('requests.quotedPrice'),
            value:
              answer &&
              t('requests.groups.answer', {
                amount: formatAmount(answer.totalCents),
                vehicleClass: t(`common.vehicleClasses.${answer.vehicleClass}`),
                time: formatDateTime(answer.expiresAt),
              }),
          },
        ]}
        actions={
          (status === 'requested' || status === 'quoted') && (
            <>
              <Button onClick={() => setOpenDialog('closure')}>
                {t('requests.groups.closure.label')}
              </Button>
              <Button variant="primary" onClick={() => setOpenDialog('quote')}>
                {t(answer ? 'requests.sendNewQuote' : 'requests.sendQuote')}
              </Button>
            </>
          )
        }
      />
      {openDialog === 'quote' && (
        <GroupQuoteDialog
          request={request}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'closure' && (
        <OperationDialog
          operation="closeGroupRequest"
          title={t('requests.groups.closure.label')}
          description={t('requests.groups.closure.description')}
          submitLabel={t('requests.groups.closure.label')}
          successMessage={t('activity.operations.closeGroupRequest')}
          isDestructive
          initialValues={{}}
          buildInput={() => ({ groupRequestId: request.id })}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}

export function GroupRequestsPage(): ReactElement {
  return (
    <RequestsLayout
      collection="groupRequests"
      statuses={['requested', 'quoted', 'booked', 'closed']}
      link={GroupRequestLink}
      view={GroupRequestView}
    />
  );
}
