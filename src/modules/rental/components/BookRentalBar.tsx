import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, OfflineBanner, RequestError, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStartCheckout } from '@/modules/checkout/hooks/useStartCheckout';
import { spacing } from '@/theme';

import type { RentalResults } from '../hooks/useRentalResults';
import type { RentalOffer } from '../utils/rentalOffers';

interface BookRentalBarProps {
  offer: RentalOffer;
  results: RentalResults;
}

export function BookRentalBar({
  offer: { vehicle, price },
  results,
}: BookRentalBarProps): ReactElement {
  const { search, pickupBranch, returnBranch, selectedExtras, refusal } =
    results;
  const { t } = useTranslation('rental');
  const { formatPrice } = useFormatters();
  const isOnline = useIsOnline();
  const startCheckout = useStartCheckout();

  return (
    <>
      <OfflineBanner />
      <RequestError error={refusal} />
      <View style={styles.row}>
        <View style={styles.half}>
          <Text aria-live="polite" variant="title" tabular>
            {formatPrice(price.totalCents)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('detail.allIn', { count: price.dayCount })}
          </Text>
        </View>
        <Button
          label={t('detail.book')}
          disabled={!isOnline || refusal !== null}
          onPress={() =>
            startCheckout({
              type: 'rental',
              search,
              pickupBranch,
              returnBranch,
              vehicle,
              extras: selectedExtras,
            })
          }
          style={styles.half}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  half: { flex: 1 },
});
