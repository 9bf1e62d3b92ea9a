import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { AppState } from 'react-native';

import { createI18n, getDeviceLanguage } from '@/i18n';
import { persistQueries } from '@/storage/persistQueries';
import { persistState, readStoredState } from '@/storage/storedState';
import { getUserDirectory } from '@/storage/paths';
import { type AppStore, createAppStore } from '@/store';
import { observeStore } from '@/store/observeStore';
import { selectPreferredLanguage } from '@/store/preferences.slice';
import { selectUserId, sessionActions } from '@/store/session.slice';

import type { AppDependencies } from './dependencies';

export interface AppRuntime {
  dependencies: AppDependencies;
  i18n: I18n;
  queryClient: QueryClient;
  store: AppStore;
  stop: () => void;
}

/** Restores what the phone has stored and starts the app-wide listeners. Waits for no network reply. */
export async function startAppRuntime(
  dependencies: AppDependencies,
): Promise<AppRuntime> {
  const { device, services } = dependencies;
  const store = createAppStore(await readStoredState(device.fileStorage));
  const i18n = await createI18n(
    selectPreferredLanguage(store.getState()) ?? getDeviceLanguage(),
  );
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const publicQueries = persistQueries(queryClient, device.fileStorage, null);
  const storedUserId = selectUserId(store.getState());
  let userQueries = storedUserId
    ? persistQueries(queryClient, device.fileStorage, storedUserId)
    : null;
  await Promise.all([publicQueries.restoration, userQueries?.restoration]);

  function switchUser(userId: string | null): void {
    const previousUserId = selectUserId(store.getState());
    if (userId === previousUserId) {
      return;
    }
    if (previousUserId) {
      userQueries?.stop();
      store.dispatch(sessionActions.endSession());
      queryClient.removeQueries({ queryKey: ['user'] });
      void device.fileStorage.removePath(getUserDirectory(previousUserId));
    }
    if (userId) {
      userQueries = persistQueries(queryClient, device.fileStorage, userId);
      store.dispatch(sessionActions.startSession(userId));
    }
  }

  function synchronizeClock(): void {
    // Without a reply the clock keeps its previous correction.
    services.api.callOperation('checkHealth', {}).catch(() => undefined);
  }

  const appStateSubscription = AppState.addEventListener('change', status => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') {
      synchronizeClock();
    }
  });

  const stopCallbacks = [
    () => appStateSubscription.remove(),
    () => userQueries?.stop(),
    publicQueries.stop,
    persistState(store, device.fileStorage),
    observeStore(
      store,
      selectPreferredLanguage,
      language => void i18n.changeLanguage(language ?? getDeviceLanguage()),
    ),
    device.network.subscribe(isOnline => {
      onlineManager.setOnline(isOnline);
      if (isOnline) {
        synchronizeClock();
      }
    }),
    services.auth.subscribeToUserId(switchUser),
  ];

  return {
    dependencies,
    i18n,
    queryClient,
    store,
    stop: () => stopCallbacks.forEach(stopListener => stopListener()),
  };
}
