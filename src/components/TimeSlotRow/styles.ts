import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  label: { paddingHorizontal: spacing.gutter },
});
