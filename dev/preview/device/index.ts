import { createElement } from 'react';
import type { Device, PositionResult } from '@/device';
import { PreviewCameraView } from './camera/PreviewCameraView';
import { createFileStorage } from './createFileStorage';
import { createNetwork } from './createNetwork';
import type { DeviceControls, DeviceState } from './deviceControls';
import { externalApps } from './externalApps';
import { PreviewMapView } from './map/PreviewMapView';
import { photoPicker } from './photoPicker';
import { PreviewPdfViewer } from './PreviewPdfViewer';
import { PreviewWebView } from './PreviewWebView';
import { secureStorage } from './secureStorage';
import { share } from './share';

function getPositionResult({
  isLocationDenied,
  position,
}: DeviceState): PositionResult {
  if (isLocationDenied) {
    return { status: 'denied' };
  }
  return position
    ? { status: 'granted', coordinates: position }
    : { status: 'unavailable' };
}

export function createPreviewDevice(controls: DeviceControls): Device {
  return {
    camera: {
      requestPermission: () =>
        Promise.resolve(
          controls.getState().isCameraDenied ? 'denied' : 'granted',
        ),
      View: PreviewCameraView,
    },
    externalApps,
    fileStorage: createFileStorage(),
    geolocation: {
      getCurrentPosition: () =>
        Promise.resolve(getPositionResult(controls.getState())),
    },
    network: createNetwork(controls),
    photoPicker,
    secureStorage,
    share,
    MapView: PreviewMapView,
    PdfViewer: PreviewPdfViewer,
    WebView: props => createElement(PreviewWebView, { ...props, controls }),
  };
}
