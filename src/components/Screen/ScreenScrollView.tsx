import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  type RefreshControlProps,
  type ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollViewContext } from '../TextField/useScrollAboveKeyboard';
import { useStyles } from './styles';

const BACKDROP_FADE_DISTANCE = 16;

interface ScreenScrollViewProps {
  hero: ReactNode;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
  children: ReactNode;
}

/** With a `hero`, fades in a backdrop that keeps the light status bar legible over scrolled content. */
export function ScreenScrollView({
  hero,
  refreshControl,
  children,
}: ScreenScrollViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const backdropOpacity = scrollOffset.interpolate({
    inputRange: [0, BACKDROP_FADE_DISTANCE],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <FormScrollViewContext value={scrollViewRef}>
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.grow}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={Animated.event(
          [{ nativeEvent: { contentOffset: { y: scrollOffset } } }],
          { useNativeDriver: true },
        )}
      >
        {hero}
        {children}
      </Animated.ScrollView>
      {hero !== undefined && (
        <Animated.View
          style={[
            styles.statusBarBackdrop,
            { height: insets.top, opacity: backdropOpacity },
          ]}
        />
      )}
    </FormScrollViewContext>
  );
}
