import {
  AUTH_ORIGIN,
  FIRESTORE_ORIGIN,
  FUNCTIONS_ORIGIN,
} from '../../stack/addresses';
import type { DeviceControls } from '../device/deviceControls';

const BACKEND_ORIGINS = [AUTH_ORIGIN, FIRESTORE_ORIGIN, FUNCTIONS_ORIGIN];

/**
 * While the simulated phone is offline, requests to the backend fail, open Firestore streams
 * included. The Firebase SDK sends all of them through `fetch`.
 */
export function installNetworkSimulation(controls: DeviceControls): void {
  const browserFetch = window.fetch.bind(window);
  let connection = new AbortController();

  function updateConnection(): void {
    const { isOnline } = controls.getState();
    if (!isOnline && !connection.signal.aborted) {
      connection.abort(new TypeError('Network request failed'));
      window.dispatchEvent(new Event('offline'));
    } else if (isOnline && connection.signal.aborted) {
      connection = new AbortController();
      window.dispatchEvent(new Event('online'));
    }
  }

  window.fetch = (input, init) => {
    const request = new Request(input, init);
    const isBackendRequest = BACKEND_ORIGINS.includes(
      new URL(request.url).origin,
    );
    return isBackendRequest
      ? browserFetch(request, {
          signal: AbortSignal.any([request.signal, connection.signal]),
        })
      : browserFetch(request);
  };

  updateConnection();
  controls.subscribe(updateConnection);
}
