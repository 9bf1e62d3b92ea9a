import type { SubscriptionRequest } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountRow, Badge, Card, Divider, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { useRequestDescription } from '../hooks/useRequestDescription';
import { useStartMonthLabel } from '../hooks/useStartMonthLabel';
import { FeeHeader } from './FeeHeader';
import { QuoteDecision } from './QuoteDecision';

export function RequestCard({
  request,
}: {
  request: SubscriptionRequest;
}): ReactElement {
  const { t } = useTranslation('subscription');
  const { formatInteger, formatRelativeDay } = useFormatters();
  const getStartMonthLabel = useStartMonthLabel();
  const { title, badge } = useRequestDescription(request);

  return (
    <Card padded={false}>
      <FeeHeader
        category={request.category}
        monthlyFeeCents={request.monthlyFeeCents}
        isIndicative={request.status === 'requested'}
      />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Badge {...badge} />
        </View>
        <AmountRow
          label={t('form.mileage')}
          value={formatInteger(request.kmPerYear)}
        />
        <AmountRow
          label={t('form.start')}
          value={getStartMonthLabel(request.startMonth)}
        />
        <AmountRow
          label={t('requests.requestedOn')}
          value={formatRelativeDay(request.createdAt)}
        />
        <Divider />
        <Text aria-live="polite" variant="caption" color="textSecondary">
          {t(`nextStep.${request.status}`)}
        </Text>
        <QuoteDecision request={request} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
