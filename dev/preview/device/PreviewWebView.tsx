import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '@/device';

const FRAME_STYLE = { flex: 1, border: 0 };

export function PreviewWebView({
  url,
  accessibilityLabel,
  onLoad,
  onReturn,
  style,
}: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  // A parent cannot observe an iframe's navigation, so the page posts its return URL instead.
  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<unknown>): void {
      if (
        source === frameRef.current?.contentWindow &&
        typeof data === 'string'
      ) {
        onReturn?.(data);
      }
    }

    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onReturn]);

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        ref={frameRef}
        src={url}
        title={accessibilityLabel}
        style={FRAME_STYLE}
        onLoad={onLoad}
      />
    </View>
  );
}
