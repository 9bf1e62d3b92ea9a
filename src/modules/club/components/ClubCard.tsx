import type { Tier } from '@corsia/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Logo, RoadMotif, Text } from '@/components';
import { spacing } from '@/theme';

interface ClubCardProps {
  tier?: Tier;
  children: ReactNode;
}

/** The navy and gold card at the top of the tab. */
export function ClubCard({ tier, children }: ClubCardProps): ReactElement {
  const { t } = useTranslation('club');

  return (
    <Card variant="inverse" style={styles.card}>
      <RoadMotif />
      <View style={styles.header}>
        <Logo size={20} color="accent" />
        <Text variant="bodyStrong" color="onInverse" style={styles.name}>
          {t('name')}
        </Text>
        {tier && <Badge tone="accent" label={t(`tiers.${tier}`)} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
