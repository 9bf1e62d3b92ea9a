import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

export const MOTION_DURATION_MS = 220;

const ReduceMotionContext = createContext(false);

export function ReduceMotionProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReduceMotionContext value={isEnabled}>{children}</ReduceMotionContext>
  );
}

export function useReduceMotion(): boolean {
  return useContext(ReduceMotionContext);
}

/** Returns a native-driver value that starts at `toValue` and animates to each later `toValue`. */
export function useTimingValue(toValue: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(toValue));
  const duration = useReduceMotion() ? 0 : MOTION_DURATION_MS;

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue,
      duration,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, toValue, duration]);

  return value;
}
