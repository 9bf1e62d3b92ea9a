import type { Page } from '@playwright/test';
import { getAppPath } from '../../../dev/preview/app/previewControls';

/** Controls the simulated phone on which `page` runs the app. */
export function createAppDriver(page: Page) {
  async function loadApp(email?: string) {
    await page.goto(getAppPath(email));
    await page.waitForFunction(() => window.previewControls);
  }

  function updateDevice(changes) {
    return page.evaluate(
      deviceChanges => window.previewControls.device.updateState(deviceChanges),
      changes,
    );
  }

  return {
    /** Launches the app: signed in as `customer`, or as a guest when it is omitted. */
    open: (customer?: { email: string }) => loadApp(customer?.email),
    /** Keeps the session, the stored files, the permissions and the network state. */
    restart: () => loadApp(),
    goOffline: () => updateDevice({ isOnline: false }),
    goOnline: () => updateDevice({ isOnline: true }),
    denyLocation: () => updateDevice({ isLocationDenied: true }),
    denyCamera: () => updateDevice({ isCameraDenied: true }),
  };
}
