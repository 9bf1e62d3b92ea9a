import { MINUTE_MS } from '@corsia/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';

export function DaySeparator({ epochMs }: { epochMs: number }): ReactElement {
  const { formatRelativeDay } = useFormatters();
  // Renders again as time passes, so that "Today" becomes "Yesterday".
  useNow(MINUTE_MS);

  return (
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      style={styles.separator}
    >
      {formatRelativeDay(epochMs)}
    </Text>
  );
}

const styles = StyleSheet.create({
  separator: { alignSelf: 'center', paddingVertical: spacing.sm },
});
