import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { isConnectable, subscribeToConnectivity } from './connectivity';
import type { AppDependencies } from './dependencies';

/** Follows the network and the app's state, and reconnects at once when both allow it. */
export function watchConnectivity({
  device,
  services,
}: AppDependencies): () => void {
  function synchronizeClock(): void {
    // Without a reply the clock keeps its previous correction.
    services.api.callOperation('checkHealth', {}).catch(() => undefined);
  }

  // Firestore starts with its network enabled, so the first change to report is a loss.
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  const stopReconnecting = subscribeToConnectivity(canConnect => {
    if (canConnect) {
      void services.listeners.resumeAll();
      synchronizeClock();
    } else {
      void services.listeners.pauseAll();
    }
  });
  const stopWatchingNetwork = device.network.subscribe(isOnline =>
    onlineManager.setOnline(isOnline),
  );
  // iOS is `inactive` under a system sheet, where the app keeps running.
  const appStateSubscription = AppState.addEventListener('change', status =>
    focusManager.setFocused(status !== 'background'),
  );

  if (isConnectable()) {
    synchronizeClock();
  }

  return () => {
    stopReconnecting();
    stopWatchingNetwork();
    appStateSubscription.remove();
  };
}
