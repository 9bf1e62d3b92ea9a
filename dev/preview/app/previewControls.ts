import type { DeviceControls } from '../device/deviceControls';

/** What the app page exposes to the control panel and to the browser tests. */
export interface PreviewControls {
  device: DeviceControls;
  setClockOffsetMs: (offsetMs: number) => void;
  /** The signed-in customer's id, or null for a guest. */
  getUserId: () => string | null;
  subscribeToUser: (listener: () => void) => () => void;
  /** Stops the app, and with it its Firestore listeners. */
  unmountApp: () => void;
}

declare global {
  interface Window {
    previewControls?: PreviewControls;
  }
}

/** Dispatched on the parent window each time the app page has started. */
export const APP_STARTED_EVENT = 'corsia:app-started';

export const LOGIN_PARAMETER = 'login';

/** The path of the app page. With `email`, it starts signed in to that test account. */
export function getAppPath(email?: string): string {
  return email
    ? `/app.html?${LOGIN_PARAMETER}=${encodeURIComponent(email)}`
    : '/app.html';
}
