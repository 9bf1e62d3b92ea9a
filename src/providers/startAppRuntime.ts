import { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import { createI18n, getDeviceLanguage } from '@/i18n';
import { persistQueries } from '@/storage/persistQueries';
import { persistState, readStoredState } from '@/storage/storedState';
import { eraseOtherUsers } from '@/storage/userStorage';
import { type AppStore, createAppStore } from '@/store';
import { observeStore } from '@/store/observeStore';
import { selectPreferredLanguage } from '@/store/preferences.slice';
import { selectUserId, sessionActions } from '@/store/session.slice';

import type { AppDependencies } from './dependencies';
import { startUserSession, type UserSession } from './userSession';
import { watchConnectivity } from './watchConnectivity';

export interface AppRuntime {
  dependencies: AppDependencies;
  i18n: I18n;
  queryClient: QueryClient;
  store: AppStore;
  /** Changes together with the store's user id. */
  getUserSession: () => UserSession | null;
  stop: () => void;
}

/** Restores what the phone has stored and starts the app-wide listeners. Waits for no network reply. */
export async function startAppRuntime(
  dependencies: AppDependencies,
): Promise<AppRuntime> {
  const { device, services } = dependencies;
  const stopWatchingConnectivity = watchConnectivity(dependencies);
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
  let userSession = storedUserId
    ? startUserSession(dependencies, queryClient, storedUserId)
    : null;
  await Promise.all([publicQueries.restoration, userSession?.restoration]);

  function switchUser(userId: string | null): void {
    if (userSession && userId !== selectUserId(store.getState())) {
      userSession.stop();
      userSession = null;
      store.dispatch(sessionActions.endSession());
      queryClient.removeQueries({ queryKey: ['user'] });
    }
    void eraseOtherUsers(device.fileStorage, userId);
    if (!userSession && userId) {
      userSession = startUserSession(dependencies, queryClient, userId);
      store.dispatch(sessionActions.startSession(userId));
    }
  }

  const stopCallbacks = [
    stopWatchingConnectivity,
    () => userSession?.stop(),
    publicQueries.stop,
    persistState(store, device.fileStorage),
    observeStore(
      store,
      selectPreferredLanguage,
      language => void i18n.changeLanguage(language ?? getDeviceLanguage()),
    ),
    services.auth.subscribeToUserId(switchUser),
  ];

  return {
    dependencies,
    i18n,
    queryClient,
    store,
    getUserSession: () => userSession,
    stop: () => stopCallbacks.forEach(stopListener => stopListener()),
  };
}
