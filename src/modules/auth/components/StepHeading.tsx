import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { spacing } from '@/theme';

export function StepHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginVertical: spacing.sm },
});
