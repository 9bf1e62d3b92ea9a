import { useMemo, useState } from 'react';
import {
  Animated,
  PanResponder,
  type GestureResponderHandlers,
} from 'react-native';

const DRAG_START_DISTANCE = 6;
const CLOSE_DISTANCE = 80;

interface DragToClose {
  translateY: Animated.Value;
  panHandlers: GestureResponderHandlers;
}

/** The modal's own `swipeDirection` covers the whole sheet and takes gestures from its scroll views. */
export function useDragToClose(onClose: () => void): DragToClose {
  const [translateY] = useState(() => new Animated.Value(0));

  const { panHandlers } = useMemo(() => {
    const resetPosition = (): void =>
      Animated.spring(translateY, {
        toValue: 0,
        bounciness: 0,
        useNativeDriver: true,
      }).start();

    return PanResponder.create({
      // Inside a Modal, a view receives move events only if it claims the touch at its start.
      onStartShouldSetPanResponder: () => true,
      onMoveShouldSetPanResponder: (_event, { dy }) => dy > DRAG_START_DISTANCE,
      onPanResponderMove: (_event, { dy }) =>
        translateY.setValue(Math.max(dy, 0)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: resetPosition,
      onPanResponderRelease: (_event, { dy }) => {
        resetPosition();
        if (dy > CLOSE_DISTANCE) {
          onClose();
        }
      },
    });
  }, [translateY, onClose]);

  return { translateY, panHandlers };
}
