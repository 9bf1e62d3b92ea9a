import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, useReduceMotion, useTheme } from '@/theme';

import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { FormScrollViewContext } from '../TextField/useScrollAboveKeyboard';
import { useStyles } from './styles';
import { useDragToClose } from './useDragToClose';

// react-native-modal replaces a duration of 0 with its default.
const REDUCED_MOTION_DURATION_MS = 1;

interface BottomSheetProps {
  isVisible: boolean;
  /** Called by the close button, the backdrop, a downward drag and the Android back button. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  headerRight?: ReactNode;
  footer?: ReactNode;
  scrollable?: boolean;
  padded?: boolean;
  fullHeight?: boolean;
  /** Called as the sheet starts to open. */
  onShow?: () => void;
  /** Called once the sheet is gone, when iOS can navigate or present another modal. */
  onHidden?: () => void;
  children?: ReactNode;
}

export function BottomSheet({
  isVisible,
  onClose,
  title,
  subtitle,
  headerRight,
  footer,
  scrollable = true,
  padded = true,
  fullHeight = false,
  onShow,
  onHidden,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { translateY, panHandlers } = useDragToClose(onClose);
  const durationMs = useReduceMotion()
    ? REDUCED_MOTION_DURATION_MS
    : MOTION_DURATION_MS;
  const contentStyle = [styles.content, padded && styles.padded];
  const scrollViewRef = useRef<ScrollView>(null);
  // `onModalHide` precedes the native dismissal on iOS, and only iOS reports `onDismiss`.
  const hiddenEventProps =
    Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };

  function handleWillShow(): void {
    // `KeyboardAvoidingView` does not avoid a keyboard that opened before it was mounted.
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
    onShow?.();
  }

  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalWillShow={handleWillShow}
      {...hiddenEventProps}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      useNativeDriver
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            fullHeight && styles.fill,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <View {...panHandlers}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.fill}>
                <Text role="heading" variant="title">
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="caption" color="textSecondary">
                    {subtitle}
                  </Text>
                )}
              </View>
              {headerRight}
              <IconButton
                icon="close"
                variant="plain"
                label={t('actions.close')}
                onPress={onClose}
              />
            </View>
          </View>
          {scrollable ? (
            <ScrollView
              ref={scrollViewRef}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={contentStyle}
            >
              <FormScrollViewContext value={scrollViewRef}>
                {children}
              </FormScrollViewContext>
            </ScrollView>
          ) : (
            <View style={[contentStyle, styles.staticContent]}>{children}</View>
          )}
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
