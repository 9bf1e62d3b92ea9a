import {
  formatCardBrand,
  formatCardExpiry,
  formatCardLabel,
  type SavedCard,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient, Icon, RoadMotif, Text } from '@/components';
import { radii, spacing } from '@/theme';

export function DefaultCardFace({ card }: { card: SavedCard }): ReactElement {
  const { t } = useTranslation('wallet');

  return (
    <View
      accessible
      role="img"
      aria-label={t('oneTapCard', { card: formatCardLabel(card) })}
      style={styles.face}
    >
      <Gradient startColor="headerGradientStart" endColor="headerGradientEnd" />
      <RoadMotif />
      <View style={styles.row}>
        <Text variant="headline" color="onInverse">
          {formatCardBrand(card.brand)}
        </Text>
        <Icon name="flash" color="accent" />
      </View>
      <Text variant="display" color="onInverse" tabular>
        •••• {card.last4}
      </Text>
      <View style={styles.row}>
        <Text variant="captionMedium" color="onInverse" style={styles.caption}>
          {t('oneTap')}
        </Text>
        <Text variant="captionMedium" color="onInverse" tabular>
          {formatCardExpiry(card)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    justifyContent: 'space-between',
    gap: spacing.lg,
    minHeight: 184,
    padding: spacing.gutter,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  caption: { flexShrink: 1 },
});
