import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Skeleton } from '@/components';
import { radii, spacing } from '@/theme';

function BookingItemSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Skeleton width={84} height={22} radius={radii.full} />
          <Skeleton width="90%" height={20} />
          <Skeleton width="70%" height={14} />
          <Skeleton width="85%" height={12} />
        </View>
        <Skeleton width="38%" height={60} radius={radii.control} />
      </View>
      <Divider />
      <View style={styles.row}>
        <Skeleton width="34%" height={14} />
        <Skeleton width={64} height={14} />
      </View>
    </Card>
  );
}

export function BookingListSkeleton(): ReactElement {
  return (
    <>
      <BookingItemSkeleton />
      <BookingItemSkeleton />
      <BookingItemSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  texts: { flex: 1, gap: spacing.sm },
});
