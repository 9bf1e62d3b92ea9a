import { StyleSheet } from 'react-native';

import { fontFamilies, radii, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: spacing.xxs },
  emphasis: { fontFamily: fontFamilies.bold },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '36%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
