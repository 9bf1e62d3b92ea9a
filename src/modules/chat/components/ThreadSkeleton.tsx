import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components';
import { radii, spacing } from '@/theme';

export function ThreadSkeleton(): ReactElement {
  return (
    <View style={styles.thread}>
      <Skeleton
        width={190}
        height={42}
        radius={radii.card}
        style={styles.own}
      />
      <Skeleton width={250} height={84} radius={radii.card} />
      <Skeleton
        width={150}
        height={42}
        radius={radii.card}
        style={styles.own}
      />
      <Skeleton width={210} height={62} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { gap: spacing.xl, paddingTop: spacing.xl },
  own: { alignSelf: 'flex-end' },
});
