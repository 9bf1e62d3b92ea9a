import type { ParsedInput, SubscriptionRequest } from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmSheet } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOperation } from '@/hooks/useOperation';
import { spacing } from '@/theme';

import { useStartMonthLabel } from '../hooks/useStartMonthLabel';

type Decision = ParsedInput<'decideSubscriptionQuote'>['decision'];

/** Rendered for every status, so that the sheet finishes closing after the status has changed. */
export function QuoteDecision({
  request,
}: {
  request: SubscriptionRequest;
}): ReactElement {
  const { t } = useTranslation('subscription');
  const { formatPrice } = useFormatters();
  const getStartMonthLabel = useStartMonthLabel();
  const isOnline = useIsOnline();
  const submission = useOperation('decideSubscriptionQuote');
  const [decision, setDecision] = useState<Decision>('accepted');
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet(nextDecision: Decision): void {
    submission.reset();
    setDecision(nextDecision);
    setIsConfirming(true);
  }

  function submitDecision(): void {
    submission.mutate(
      {
        subscriptionRequestId: request.id,
        decision,
        expectedMonthlyFeeCents: request.monthlyFeeCents,
      },
      { onSuccess: () => setIsConfirming(false) },
    );
  }

  return (
    <>
      {request.status === 'quoted' && (
        <View style={styles.row}>
          <Button
            variant="tonal"
            label={t('decision.declined.action')}
            disabled={!isOnline}
            onPress={() => openSheet('declined')}
            style={styles.button}
          />
          <Button
            label={t('decision.accepted.action')}
            disabled={!isOnline}
            onPress={() => openSheet('accepted')}
            style={styles.button}
          />
        </View>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`decision.${decision}.title`)}
        message={t(`decision.${decision}.message`, {
          price: formatPrice(request.monthlyFeeCents),
          duration: t('months', { count: request.months }),
          startMonth: getStartMonthLabel(request.startMonth),
        })}
        confirmLabel={t(`decision.${decision}.confirm`)}
        cancelLabel={t('decision.cancel')}
        destructive={decision === 'declined'}
        busy={submission.isPending}
        error={submission.error}
        onConfirm={submitDecision}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.xs },
  button: { flex: 1 },
});
