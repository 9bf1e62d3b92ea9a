import { Linking, Platform } from 'react-native';
import type { ExternalApps } from '../externalApps';

export const externalApps: ExternalApps = {
  openSettings: () => Linking.openSettings(),
  openDirections: async ({ lat, lng }) => {
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `maps://?daddr=${lat},${lng}`
        : `geo:${lat},${lng}?q=${lat},${lng}`,
    );
  },
  openDialer: async phoneNumber => {
    await Linking.openURL(`tel:${phoneNumber}`);
  },
};
