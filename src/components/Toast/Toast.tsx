import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { spacing } from '@/theme';

import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

type ToastTone = 'success' | 'error' | 'info';

const toastConfig: ToastConfig = {
  success: ({ text1 }) => (
    <ToastMessage icon="checkmark-circle" message={text1} />
  ),
  error: ({ text1 }) => <ToastMessage icon="alert-circle" message={text1} />,
  info: ({ text1 }) => (
    <ToastMessage icon="information-circle" message={text1} />
  ),
};

/** A toast renders beneath an open `BottomSheet`; use a `Banner` inside a sheet. */
export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return <Toast config={toastConfig} topOffset={insets.top + spacing.xs} />;
}

interface ToastMessageProps {
  icon: IconName;
  message: string | undefined;
}

function ToastMessage({
  icon,
  message,
}: ToastMessageProps): ReactElement | null {
  const styles = useStyles();

  // The host renders the `success` type, without a message, before the first toast.
  if (!message) {
    return null;
  }

  return (
    <View role="status" style={styles.toast}>
      <Icon name={icon} color="accent" />
      <Text variant="chip" color="onInverse" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}
