import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
});
