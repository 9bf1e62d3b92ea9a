import type { VehicleCategory } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient, Text, VehicleImage } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { CATEGORY_ILLUSTRATIONS } from '../categoryIllustrations';

interface FeeHeaderProps {
  category: VehicleCategory;
  monthlyFeeCents: number;
  isIndicative: boolean;
}

export function FeeHeader({
  category,
  monthlyFeeCents,
  isIndicative,
}: FeeHeaderProps): ReactElement {
  const { t } = useTranslation('subscription');
  const { formatPrice } = useFormatters();

  return (
    <View style={styles.header}>
      <Gradient startColor="imageGradientStart" endColor="imageGradientEnd" />
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="display" tabular numberOfLines={1} adjustsFontSizeToFit>
          {formatPrice(monthlyFeeCents)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('fee.perMonth')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(isIndicative ? 'fee.indicative' : 'fee.quoted')}
        </Text>
      </View>
      <VehicleImage
        illustrationKey={CATEGORY_ILLUSTRATIONS[category]}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.gutter,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1 },
  image: { width: '56%' },
});
