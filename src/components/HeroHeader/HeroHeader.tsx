import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '../Gradient/Gradient';
import { RoadMotif } from '../RoadMotif/RoadMotif';
import { useStyles } from './styles';

interface HeroHeaderProps {
  /** Points of background that extend behind the content that follows. */
  overlap?: number;
  /** Rounds the bottom corners. Pass `false` when a `Panel` follows. */
  rounded?: boolean;
  showMotif?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function HeroHeader({
  overlap = 0,
  rounded = true,
  showMotif = true,
  style,
  children,
}: HeroHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={{ marginBottom: -overlap }}>
      <View style={styles.overscrollFill} />
      <View
        style={[
          styles.background,
          rounded && styles.rounded,
          { paddingTop: insets.top, paddingBottom: overlap },
        ]}
      >
        <Gradient
          startColor="headerGradientStart"
          endColor="headerGradientEnd"
        />
        {showMotif && <RoadMotif />}
        <View
          style={[styles.content, !rounded && styles.contentAbovePanel, style]}
        >
          {children}
        </View>
      </View>
    </View>
  );
}
