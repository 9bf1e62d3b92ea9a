import { type ReactElement, useEffect } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../webView';

const RETURN_URL_PREFIX = 'corsia://';
const PAGE_URL_PATTERN = /^(https?|about|blob|data):/i;
// Every navigation has to reach `shouldLoadUrl`; the library handles those outside this list itself.
const ALL_ORIGINS = ['*'];

export function NativeWebView({
  url,
  accessibilityLabel,
  onLoad,
  onReturn,
  onError,
  style,
}: WebViewProps): ReactElement {
  useEffect(() => {
    const subscription = Linking.addEventListener('url', event => {
      if (event.url.startsWith(RETURN_URL_PREFIX)) {
        onReturn?.(event.url);
      }
    });
    return () => subscription.remove();
  }, [onReturn]);

  function shouldLoadUrl(requestUrl: string): boolean {
    if (PAGE_URL_PATTERN.test(requestUrl)) {
      return true;
    }
    if (requestUrl.startsWith(RETURN_URL_PREFIX)) {
      onReturn?.(requestUrl);
    } else {
      // Without the banking app, the page stays open and offers its own web flow.
      Linking.openURL(requestUrl).catch(() => undefined);
    }
    return false;
  }

  return (
    <WebView
      containerStyle={style}
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={ALL_ORIGINS}
      enableApplePay
      incognito
      onShouldStartLoadWithRequest={request => shouldLoadUrl(request.url)}
      onLoad={onLoad}
      onError={({ nativeEvent }) =>
        onError(new Error(`Page load failed with code ${nativeEvent.code}`))
      }
      onHttpError={({ nativeEvent }) =>
        onError(
          new Error(
            `Page load failed with HTTP status ${nativeEvent.statusCode}`,
          ),
        )
      }
    />
  );
}
