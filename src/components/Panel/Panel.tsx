import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from './styles';

interface PanelProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel whose rounded top overlaps the header, map or image above it. */
export function Panel({ style, children }: PanelProps): ReactElement {
  const styles = useStyles();

  return <View style={[styles.panel, style]}>{children}</View>;
}
