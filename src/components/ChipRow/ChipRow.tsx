import type { ReactElement, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { spacing } from '@/theme';

import { styles } from './styles';

interface ChipRowProps extends Pick<
  ScrollViewProps,
  'children' | 'onLayout' | 'onContentSizeChange'
> {
  /** Horizontal padding inside the scrolling row. */
  inset?: number;
  /** Wraps onto further lines instead of scrolling. */
  wrap?: boolean;
  ref?: Ref<ScrollView>;
}

export function ChipRow({
  inset = spacing.gutter,
  wrap = false,
  children,
  ...scrollViewProps
}: ChipRowProps): ReactElement {
  if (wrap) {
    return <View style={[styles.chips, styles.wrapped]}>{children}</View>;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.chips, { paddingHorizontal: inset }]}
      {...scrollViewProps}
    >
      {children}
    </ScrollView>
  );
}
