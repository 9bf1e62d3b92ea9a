import {
  formatCardExpiry,
  formatCardLabel,
  type SavedCard,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, Text, Touchable } from '@/components';
import { spacing } from '@/theme';

import { CardBrandMark } from './CardBrandMark';

interface SavedCardRowProps {
  card: SavedCard;
  isExpired: boolean;
  onPress: () => void;
}

const BADGE_TONES = { expired: 'error', default: 'success' } as const;

/** The badge is on the second line, so that the card's label keeps one line on a narrow phone. */
export function SavedCardRow({
  card,
  isExpired,
  onPress,
}: SavedCardRowProps): ReactElement {
  const { t } = useTranslation('wallet');
  const label = formatCardLabel(card);
  const expiry = t('expiry', { date: formatCardExpiry(card) });
  const status = isExpired ? 'expired' : card.isDefault && 'default';

  return (
    <Touchable
      aria-label={[label, expiry, status && t(status)]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <CardBrandMark brand={card.brand} />
      <View style={styles.texts}>
        <Text variant="bodyMedium">{label}</Text>
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {expiry}
          </Text>
          {status && <Badge label={t(status)} tone={BADGE_TONES[status]} />}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: spacing.xl,
  },
});
