import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, gap: spacing.md },
});
