import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type RefObject,
} from 'react';
import { Keyboard, type ScrollView, type View } from 'react-native';

import { spacing } from '@/theme';

/** The scroll view of the enclosing screen or sheet. */
export const FormScrollViewContext =
  createContext<RefObject<ScrollView | null> | null>(null);

function scrollFieldIntoView(field: View, scrollView: ScrollView): void {
  const viewport = scrollView.getNativeScrollRef();
  if (!viewport) {
    return;
  }
  const overflowHeight =
    field.getBoundingClientRect().bottom +
    spacing.lg -
    viewport.getBoundingClientRect().bottom;
  if (overflowHeight > 0) {
    scrollView.scrollTo({ y: viewport.scrollTop + overflowHeight });
  }
}

/**
 * Returns the ref of a field that scrolls into view when the keyboard opens. `KeyboardAvoidingView`
 * only shrinks the scroll view, which on iOS can leave the field behind the footer or the keyboard.
 */
export function useScrollAboveKeyboard(
  isFocused: boolean,
): RefObject<View | null> {
  const scrollViewRef = useContext(FormScrollViewContext);
  const fieldRef = useRef<View>(null);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (fieldRef.current && scrollViewRef?.current) {
        scrollFieldIntoView(fieldRef.current, scrollViewRef.current);
      }
    });
    return () => subscription.remove();
  }, [isFocused, scrollViewRef]);

  return fieldRef;
}
