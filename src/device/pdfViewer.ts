import type { StyleProp, ViewStyle } from 'react-native';

export interface PdfViewerProps {
  /** From `FileStorage.getUri`. */
  uri: string;
  accessibilityLabel: string;
  onLoad?: () => void;
  /** The last page is on screen, which for a one-page document is on load. Can be called repeatedly. */
  onEndReached?: () => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}
