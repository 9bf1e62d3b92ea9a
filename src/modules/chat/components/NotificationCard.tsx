import { type ChatCard, describeChatCard } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, Text } from '@/components';
import { useActiveLanguage } from '@/hooks/useActiveLanguage';
import { spacing } from '@/theme';

import {
  CARD_ICONS,
  getCardAction,
  isSupportedCard,
} from '../cardPresentation';
import { BUBBLE_TAIL_RADIUS } from './MessageBubble';

export function NotificationCard({ card }: { card: ChatCard }): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const language = useActiveLanguage();

  if (!isSupportedCard(card)) {
    return (
      <Card style={styles.card}>
        <Text color="textSecondary">{t('unsupportedCard')}</Text>
      </Card>
    );
  }
  const { title, body } = describeChatCard(card, language);
  const { labelKey, destination } = getCardAction(card);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile name={CARD_ICONS[card.kind]} />
        <View style={styles.titles}>
          <Text variant="bodyStrong">{title}</Text>
          {'reference' in card && (
            <Text variant="caption" color="textSecondary">
              {t('bookingLabel', { reference: card.reference })}
            </Text>
          )}
        </View>
      </View>
      <Text>{body}</Text>
      <Button
        variant="tonal"
        size="small"
        label={t(`cardActions.${labelKey}`)}
        onPress={() => navigation.navigate(...destination)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '88%',
    gap: spacing.md,
    borderBottomLeftRadius: BUBBLE_TAIL_RADIUS,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
