import type { Device } from '..';
import { createCameraPermissionRequester } from './createCameraPermissionRequester';
import { createFileStorage } from './createFileStorage';
import { createLazyView } from './createLazyView';
import { createNetwork } from './createNetwork';
import { externalApps } from './externalApps';
import { geolocation } from './geolocation';
import { photoPicker } from './photoPicker';
import { secureStorage } from './secureStorage';
import { share } from './share';

export function createNativeDevice(): Device {
  return {
    camera: {
      requestPermission: createCameraPermissionRequester(),
      View: createLazyView(
        async () => (await import('./NativeCameraView')).NativeCameraView,
      ),
    },
    externalApps,
    fileStorage: createFileStorage(),
    geolocation,
    network: createNetwork(),
    photoPicker,
    secureStorage,
    share,
    MapView: createLazyView(
      async () => (await import('./NativeMapView')).NativeMapView,
    ),
    PdfViewer: createLazyView(
      async () => (await import('./NativePdfViewer')).NativePdfViewer,
    ),
    WebView: createLazyView(
      async () => (await import('./NativeWebView')).NativeWebView,
    ),
  };
}
