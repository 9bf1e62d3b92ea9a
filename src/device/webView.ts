import type { StyleProp, ViewStyle } from 'react-native';

/** A view for payment pages: Apple Pay is enabled, and links to banking apps open those apps. */
export interface WebViewProps {
  url: string;
  accessibilityLabel: string;
  onLoad?: () => void;
  /** The page, or the banking app that it opened, navigated to a `corsia://` URL. */
  onReturn?: (returnUrl: string) => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}
