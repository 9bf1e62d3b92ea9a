import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from './styles';
import { useRefreshControl } from './useRefreshControl';

const BACKDROP_FADE_DISTANCE = 16;

interface ScreenScrollViewProps {
  hero: ReactNode;
  onRefresh: (() => Promise<unknown>) | undefined;
  children: ReactNode;
}

/** With a `hero`, fades in a backdrop that keeps the light status bar legible over scrolled content. */
export function ScreenScrollView({
  hero,
  onRefresh,
  children,
}: ScreenScrollViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const backdropOpacity = scrollOffset.interpolate({
    inputRange: [0, BACKDROP_FADE_DISTANCE],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <>
      <Animated.ScrollView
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
    </>
  );
}
