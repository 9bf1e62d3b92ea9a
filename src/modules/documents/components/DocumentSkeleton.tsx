import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Skeleton } from '@/components';
import { radii, spacing } from '@/theme';

const LINE_WIDTHS = [
  '45%',
  '100%',
  '92%',
  '70%',
  '38%',
  '100%',
  '96%',
  '84%',
  '55%',
] as const;

export function DocumentSkeleton(): ReactElement {
  return (
    <Card style={styles.page}>
      <Skeleton height={96} radius={radii.control} />
      {LINE_WIDTHS.map((width, index) => (
        <Skeleton key={index} width={width} height={12} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg, marginHorizontal: spacing.gutter },
});
