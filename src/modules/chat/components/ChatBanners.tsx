import { CHAT_OPENING_HOUR, isChatOpen, SECOND_MS } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, StaleDataBanner } from '@/components';
import type { LiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';

const HOURS_CHECK_INTERVAL_MS = 5 * SECOND_MS;

export function ChatBanners({
  query,
}: {
  query: LiveQuery<unknown>;
}): ReactElement | null {
  const { t } = useTranslation('chat');
  const isOpen = isChatOpen(useNow(HOURS_CHECK_INTERVAL_MS));

  if (isOpen && !query.isStale) {
    return null;
  }
  return (
    <View style={styles.banners}>
      {!isOpen && (
        <Banner
          tone="warning"
          icon="moon-outline"
          message={t('afterHours', { openingHour: CHAT_OPENING_HOUR })}
        />
      )}
      <StaleDataBanner query={query} />
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
