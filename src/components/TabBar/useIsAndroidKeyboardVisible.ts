import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Always `false` on iOS, where the keyboard slides over the tab bar. */
export function useIsAndroidKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return Platform.OS === 'android' && isVisible;
}
