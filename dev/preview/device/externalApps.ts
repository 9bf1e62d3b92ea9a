import type { ExternalApps } from '@/device';
import { showSystemSheet } from './showSystemSheet';

async function simulateAppSwitch(title: string, text: string): Promise<void> {
  await showSystemSheet({ title, text });
  // react-native-web's AppState reports "active" on this event, as a phone does on return.
  document.dispatchEvent(new Event('visibilitychange'));
}

export const externalApps: ExternalApps = {
  openSettings: () =>
    simulateAppSwitch(
      'Settings',
      'Allow the camera or the location in the control panel, then press Done.',
    ),
  openDirections: ({ lat, lng }) =>
    simulateAppSwitch('Maps', `Directions to ${lat}, ${lng}`),
  openDialer: phoneNumber => simulateAppSwitch('Phone', `Call ${phoneNumber}`),
};
