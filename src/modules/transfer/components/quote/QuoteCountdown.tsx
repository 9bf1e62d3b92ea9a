import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

const WARNING_THRESHOLD_MS = 2 * MINUTE_MS;

/** The only component that re-renders every second. */
export function QuoteCountdown({
  expiresAt,
}: {
  expiresAt: number;
}): ReactElement {
  const { t } = useTranslation('transfer');
  const { formatCountdown } = useFormatters();
  const remainingMs = expiresAt - useNow(SECOND_MS);
  const remaining =
    remainingMs < HOUR_MS
      ? formatCountdown(remainingMs)
      : t('hours', { hourCount: Math.round(remainingMs / HOUR_MS) });

  return (
    <View
      accessible
      role="timer"
      aria-label={t('quote.heldFor', { remaining })}
    >
      <Badge
        icon="time-outline"
        label={remaining}
        tone={remainingMs < WARNING_THRESHOLD_MS ? 'warning' : 'success'}
      />
    </View>
  );
}
