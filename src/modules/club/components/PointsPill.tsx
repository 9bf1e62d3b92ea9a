import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { usePointsLabel } from '../hooks/usePointsLabel';

/** The balance, for the Home header. Renders nothing until a customer's profile has loaded. */
export function PointsPill(): ReactElement | null {
  const { t } = useTranslation('club');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatInteger } = useFormatters();
  const getPointsLabel = usePointsLabel();
  const user = useCurrentUser().data;

  if (!user) {
    return null;
  }
  return (
    <Touchable
      aria-label={`${t('name')}, ${getPointsLabel(user.pointsBalance)}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Club' })}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name="ribbon" size={16} color="accent" />
        <Text variant="captionMedium" color="accent" tabular>
          {t('pill', { points: formatInteger(user.pointsBalance) })}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInverse,
  },
}));
