import { CHAT_CLOSING_HOUR, CHAT_OPENING_HOUR } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo, Text } from '@/components';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

export function ChatHeader(): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.avatar}>
        <Logo size={24} />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="headline">
          {t('title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('hours', {
            openingHour: CHAT_OPENING_HOUR,
            closingHour: CHAT_CLOSING_HOUR,
          })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
  texts: { flex: 1 },
}));
