import type { ComponentType } from 'react';
import type { Camera } from './camera';
import type { ExternalApps } from './externalApps';
import type { FileStorage } from './fileStorage';
import type { Geolocation } from './geolocation';
import type { MapViewProps } from './map';
import type { Network } from './network';
import type { PdfViewerProps } from './pdfViewer';
import type { PhotoPicker } from './photo';
import type { SecureStorage } from './secureStorage';
import type { Share } from './share';
import type { WebViewProps } from './webView';

export type * from './camera';
export type * from './externalApps';
export type * from './fileStorage';
export type * from './geolocation';
export type * from './map';
export type * from './network';
export type * from './pdfViewer';
export type * from './photo';
export type * from './secureStorage';
export type * from './share';
export type * from './webView';

/** Everything that the app needs from the phone. An entry point passes in the implementation. */
export interface Device {
  camera: Camera;
  externalApps: ExternalApps;
  fileStorage: FileStorage;
  geolocation: Geolocation;
  network: Network;
  photoPicker: PhotoPicker;
  secureStorage: SecureStorage;
  share: Share;
  MapView: ComponentType<MapViewProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
  WebView: ComponentType<WebViewProps>;
}
