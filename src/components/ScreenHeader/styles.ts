import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  largeHeader: { paddingTop: spacing.md },
  title: { flex: 1 },
  right: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
