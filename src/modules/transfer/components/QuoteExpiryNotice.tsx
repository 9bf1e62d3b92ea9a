import type { Quote } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Text } from '@/components';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { checkoutActions, selectCheckoutTrip } from '@/store/checkout.slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { QuoteCountdown } from './quote/QuoteCountdown';
import { RequoteButton } from './quote/RequoteButton';

/** Checkout's countdown. After it, Re-quote replaces the quote of the checkout and keeps everything else. */
export function QuoteExpiryNotice({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const checkoutTrip = useAppSelector(selectCheckoutTrip);
  const isExpired = useHasElapsed(quote.expiresAt);

  function replaceQuote(newQuote: Quote): void {
    if (checkoutTrip?.type === 'transfer') {
      dispatch(
        checkoutActions.repriceTrip({ ...checkoutTrip, quote: newQuote }),
      );
    }
  }

  if (isExpired) {
    return (
      <View style={styles.column}>
        <Banner tone="warning" message={t('quote.expiredMessage')} />
        <RequoteButton quote={quote} onRequote={replaceQuote} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Text variant="captionMedium" color="textSecondary" style={styles.label}>
        {t('quote.held')}
      </Text>
      <QuoteCountdown expiresAt={quote.expiresAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
