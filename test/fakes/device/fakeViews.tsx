import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { Pressable, Text, View } from 'react-native';
import type {
  CameraViewProps,
  MapViewProps,
  PdfViewerProps,
  Photo,
  WebViewProps,
} from '@/device';

export const FAKE_PHOTO: Photo = {
  base64: '/9j/2Q==',
  uri: 'data:image/jpeg;base64,/9j/2Q==',
};

// A test drives these views with `fireEvent(screen.getByTestId(…), 'endReached')` and the like,
// which calls the matching prop of the component.

export function FakeCameraView({
  ref,
  onReady,
}: CameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({
    capturePhoto: () => Promise.resolve(FAKE_PHOTO),
  }));
  useEffect(onReady, [onReady]);

  return <View testID="camera" />;
}

export function FakeMapView({
  markers,
  accessibilityLabel,
}: MapViewProps): ReactElement {
  return (
    <View testID="map" accessibilityLabel={accessibilityLabel}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          <Text>{marker.label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

export function FakePdfViewer({
  accessibilityLabel,
}: PdfViewerProps): ReactElement {
  return <View testID="pdf-viewer" accessibilityLabel={accessibilityLabel} />;
}

export function FakeWebView({
  url,
  accessibilityLabel,
}: WebViewProps): ReactElement {
  return (
    <View testID="web-view" accessibilityLabel={accessibilityLabel}>
      <Text>{url}</Text>
    </View>
  );
}
