import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

const KEYBOARD_EVENT = {
  endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 },
};

afterEach(() => {
  DeviceEventEmitter.emit('keyboardDidHide', KEYBOARD_EVENT);
});

/** Emits the event that both platforms send once the keyboard is open. */
export function showKeyboard() {
  return act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT),
  );
}
