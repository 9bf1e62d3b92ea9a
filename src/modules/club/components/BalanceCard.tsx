import {
  getPointsValueCents,
  getTierProgress,
  type User,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { ClubCard } from './ClubCard';

export function BalanceCard({
  user: { pointsBalance, lifetimePoints, tier },
}: {
  user: User;
}): ReactElement {
  const { t } = useTranslation('club');
  const { formatInteger, formatPrice } = useFormatters();
  const progress = getTierProgress(lifetimePoints);

  return (
    <ClubCard tier={tier}>
      <View accessible style={styles.balance}>
        <Text variant="hero" color="onInverse" tabular>
          {formatInteger(pointsBalance)}
        </Text>
        <Text variant="bodyMedium" color="onInverse">
          {t('balance.worth', {
            count: pointsBalance,
            price: formatPrice(getPointsValueCents(pointsBalance)),
          })}
        </Text>
      </View>
      <ProgressBar
        progress={progress?.ratio ?? 1}
        label={t('balance.progressLabel')}
      />
      <Text variant="caption" color="onInverseSecondary">
        {progress
          ? t('balance.toNextTier', {
              count: progress.missingPoints,
              points: formatInteger(progress.missingPoints),
              tier: t(`tiers.${progress.nextTier}`),
            })
          : t('balance.highestTier')}
      </Text>
      {pointsBalance < 0 && (
        <Text variant="caption" color="onInverseSecondary">
          {t('balance.negative')}
        </Text>
      )}
    </ClubCard>
  );
}

const styles = StyleSheet.create({
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
