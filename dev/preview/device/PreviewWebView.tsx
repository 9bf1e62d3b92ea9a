import {
  type ReactElement,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '@/device';
import type { DeviceControls } from './deviceControls';

const FRAME_STYLE = { flex: 1, border: 0 };

export function PreviewWebView({
  controls,
  url,
  accessibilityLabel,
  onLoad,
  onReturn,
  onError,
  style,
}: WebViewProps & { controls: DeviceControls }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { isOnline } = useSyncExternalStore(
    controls.subscribe,
    controls.getState,
  );
  const [isLoaded, setIsLoaded] = useState(false);

  // An iframe reports no failure, and the simulated network does not cover it.
  useEffect(() => {
    if (!isOnline && !isLoaded) {
      onError(new Error('Page load failed because isOnline is false'));
    }
  }, [isLoaded, isOnline, onError]);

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
        onLoad={() => {
          setIsLoaded(true);
          onLoad?.();
        }}
      />
    </View>
  );
}
