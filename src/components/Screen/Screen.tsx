import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  View,
  type RefreshControlProps,
  type StatusBarStyle,
} from 'react-native';

import { useTheme } from '@/theme';

import { LargeTitleHeader, ScreenHeader } from '../ScreenHeader/ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';
import { useStyles } from './styles';
import { useBottomInset } from './useBottomInset';

/** Without `title`, `largeTitle`, `header` or `hero`, the content starts under the status bar. */
interface ScreenProps {
  /** A centred title with a back button. */
  title?: string;
  /** The title of a tab. */
  largeTitle?: string;
  headerRight?: ReactNode;
  /** A custom fixed header, which applies the top inset itself. */
  header?: ReactNode;
  /** A `HeroHeader` that scrolls with the content. Requires `scrollable`. */
  hero?: ReactNode;
  /** The content of the fixed bottom bar. */
  footer?: ReactNode;
  scrollable?: boolean;
  /** From `useRefreshControl`. Requires `scrollable`. */
  refreshControl?: ReactElement<RefreshControlProps>;
  /** Applies the gutter, the gap between children and the bottom inset. */
  padded?: boolean;
  statusBarStyle?: StatusBarStyle;
  children: ReactNode;
}

export function Screen({
  title,
  largeTitle,
  headerRight,
  header,
  hero,
  footer,
  scrollable = true,
  refreshControl,
  padded = true,
  statusBarStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset();
  const hasFooter = Boolean(footer);
  const hasDarkTop = scheme === 'dark' || hero !== undefined;

  const content = (
    <View
      style={[
        scrollable ? styles.grow : styles.fill,
        padded && styles.padded,
        padded && !hasFooter && { marginBottom: bottomInset },
      ]}
    >
      {children}
    </View>
  );

  // Android draws edge to edge and does not resize the window, so both platforms need `padding`.
  // The keyboard covers the bottom inset, which the negative offset removes from that padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={hasFooter ? -bottomInset : 0}
      style={styles.screen}
    >
      {isFocused && (
        <StatusBar
          barStyle={
            statusBarStyle ?? (hasDarkTop ? 'light-content' : 'dark-content')
          }
        />
      )}
      {title !== undefined && (
        <ScreenHeader title={title} right={headerRight} />
      )}
      {largeTitle !== undefined && (
        <LargeTitleHeader title={largeTitle} right={headerRight} />
      )}
      {header}
      {scrollable ? (
        <ScreenScrollView hero={hero} refreshControl={refreshControl}>
          {content}
        </ScreenScrollView>
      ) : (
        content
      )}
      {hasFooter && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
