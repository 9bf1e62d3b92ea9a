import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from '../network';

export function createNetwork(): Network {
  // By default the library polls a third-party URL on iOS. The system's link state is enough.
  configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null until the system answers, which must not show the offline state.
    subscribe: listener =>
      addEventListener(state => listener(state.isConnected !== false)),
  };
}
