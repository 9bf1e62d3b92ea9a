import type { Device } from '@/device';
import {
  createFakeFileStorage,
  type FakeFileStorage,
} from './createFakeFileStorage';
import { createFakeNetwork, type FakeNetwork } from './createFakeNetwork';
import { createFakeSecureStorage } from './createFakeSecureStorage';
import {
  FAKE_PHOTO,
  FakeCameraView,
  FakeMapView,
  FakePdfViewer,
  FakeWebView,
} from './fakeViews';

export { FAKE_PHOTO };

export interface FakeDevice extends Device {
  fileStorage: FakeFileStorage;
  network: FakeNetwork;
}

const MILAN_CATHEDRAL = { lat: 45.4642, lng: 9.19 };

/** An in-memory device on which everything succeeds. Use `jest.spyOn` for another outcome. */
export function createFakeDevice(): FakeDevice {
  return {
    camera: {
      requestPermission: () => Promise.resolve('granted'),
      View: FakeCameraView,
    },
    externalApps: {
      openSettings: () => Promise.resolve(),
      openDirections: () => Promise.resolve(),
      openDialer: () => Promise.resolve(),
    },
    fileStorage: createFakeFileStorage(),
    geolocation: {
      getCurrentPosition: () =>
        Promise.resolve({ status: 'granted', coordinates: MILAN_CATHEDRAL }),
    },
    network: createFakeNetwork(),
    photoPicker: {
      pickPhoto: () => Promise.resolve({ status: 'picked', photo: FAKE_PHOTO }),
    },
    secureStorage: createFakeSecureStorage(),
    share: {
      shareText: () => Promise.resolve('shared'),
      shareFile: () => Promise.resolve('shared'),
    },
    MapView: FakeMapView,
    PdfViewer: FakePdfViewer,
    WebView: FakeWebView,
  };
}
