import {
  formatFullName,
  SUBSCRIPTION_REQUEST_STATUSES,
  type SubscriptionRequest,
} from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountTotal } from '../../components/AmountList';
import { Button } from '../../components/Button';
import { QueueLink } from '../../components/SplitView';
import { AmountField } from '../../forms/fields';
import { formatAmountText, parseAmountCents } from '../../forms/numberText';
import { OperationDialog } from '../../forms/OperationDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { useQueueTimeFormatter } from '../../hooks/useQueueTimeFormatter';
import { RequestDetail } from './RequestDetail';
import { RequestsLayout } from './RequestsLayout';

interface RequestProps {
  request: SubscriptionRequest;
}

function useRequestTitle({ category, months }: SubscriptionRequest): string {
  const { t } = useTranslation();
  return `${t(`common.categories.${category}`)} · ${t('requests.subscriptions.months', { months })}`;
}

function SubscriptionRequestLink({ request }: RequestProps): ReactElement {
  const formatQueueTime = useQueueTimeFormatter();
  const summary = useRequestTitle(request);
  return (
    <QueueLink
      path={`/requests/subscriptions/${request.id}`}
      title={formatFullName(request.customer)}
      timeText={formatQueueTime(request.createdAt)}
      summary={summary}
    />
  );
}

function SubscriptionQuoteDialog({
  request,
  onClose,
}: RequestProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  return (
    <OperationDialog
      operation="answerSubscriptionRequest"
      title={t('requests.sendQuote')}
      description={t('requests.subscriptions.quoteDescription')}
      submitLabel={t('requests.sendQuote')}
      successMessage={t('requests.quoteSent')}
      initialValues={{
        monthlyFeeCents: formatAmountText(request.monthlyFeeCents, language),
      }}
      buildInput={({ monthlyFeeCents }) => ({
        subscriptionRequestId: request.id,
        monthlyFeeCents: parseAmountCents(monthlyFeeCents),
      })}
      onClose={onClose}
    >
      {({ monthlyFeeCents }) => (
        <>
          <AmountField
            name="monthlyFeeCents"
            label={t('requests.subscriptions.monthlyFee')}
            hint={t('requests.includesVat')}
          />
          <AmountTotal
            label={t('requests.subscriptions.total', {
              months: request.months,
            })}
            amountCents={parseAmountCents(monthlyFeeCents) * request.months}
          />
        </>
      )}
    </OperationDialog>
  );
}

function SubscriptionRequestView({ request }: RequestProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatInteger, formatMonth } = useFormatters();
  const title = useRequestTitle(request);
  const [isQuoting, setIsQuoting] = useState(false);
  const { status } = request;

  return (
    <>
      <RequestDetail
        request={request}
        targetField="subscriptionRequestId"
        title={title}
        properties={[
          {
            label: t('requests.subscriptions.start'),
            value: formatMonth(request.startMonth),
          },
          {
            label: t('requests.subscriptions.kmPerYear'),
            value: `${formatInteger(request.kmPerYear)} km`,
          },
          {
            label: t(
              status === 'requested'
                ? 'requests.subscriptions.indicativeFee'
                : 'requests.subscriptions.monthlyFee',
            ),
            value: formatAmount(request.monthlyFeeCents),
          },
        ]}
        actions={
          (status === 'requested' || status === 'quoted') && (
            <Button variant="primary" onClick={() => setIsQuoting(true)}>
              {t(
                status === 'quoted'
                  ? 'requests.sendNewQuote'
                  : 'requests.sendQuote',
              )}
            </Button>
          )
        }
      />
      {isQuoting && (
        <SubscriptionQuoteDialog
          request={request}
          onClose={() => setIsQuoting(false)}
        />
      )}
    </>
  );
}

export function SubscriptionRequestsPage(): ReactElement {
  return (
    <RequestsLayout
      collection="subscriptionRequests"
      statuses={SUBSCRIPTION_REQUEST_STATUSES}
      link={SubscriptionRequestLink}
      view={SubscriptionRequestView}
    />
  );
}
