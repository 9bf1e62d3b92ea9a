import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Panel, useBottomInset } from '@/components';
import { createThemedStyles, spacing } from '@/theme';

/** The panel under a map that fills the rest of the screen. It scrolls when large text or the keyboard leaves too little room. */
export function MapPanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <Panel style={styles.panel}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottomInset + spacing.sm },
        ]}
      >
        {children}
      </ScrollView>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  // The dark map has the colour of a dark surface.
  panel: {
    flexGrow: 0,
    flexShrink: 1,
    padding: 0,
    backgroundColor: scheme === 'dark' ? colors.background : colors.surface,
  },
  content: { gap: spacing.lg, padding: spacing.gutter },
}));
