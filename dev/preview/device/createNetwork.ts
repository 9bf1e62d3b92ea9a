import type { Network } from '@/device';
import type { DeviceControls } from './deviceControls';

/** Offline when either the control panel or the browser says so. */
export function createNetwork(controls: DeviceControls): Network {
  return {
    subscribe: listener => {
      let wasOnline: boolean | undefined;

      function reportChange(): void {
        const isOnline = controls.getState().isOnline && navigator.onLine;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      }

      const unsubscribeFromControls = controls.subscribe(reportChange);
      window.addEventListener('online', reportChange);
      window.addEventListener('offline', reportChange);
      reportChange();

      return () => {
        unsubscribeFromControls();
        window.removeEventListener('online', reportChange);
        window.removeEventListener('offline', reportChange);
      };
    },
  };
}
