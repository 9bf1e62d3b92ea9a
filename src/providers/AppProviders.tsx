import { QueryClientProvider } from '@tanstack/react-query';
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useSyncExternalStore,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';

import { useAppSelector } from '@/store/hooks';
import { selectAppearance } from '@/store/preferences.slice';
import { ThemeProvider } from '@/theme';

import { DependenciesContext } from './dependencies';
import type { AppRuntime } from './startAppRuntime';
import { UserSessionContext } from './userSession';

function PreferredThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useAppSelector(selectAppearance);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

export function AppProviders({
  runtime,
  children,
}: PropsWithChildren<{ runtime: AppRuntime }>): ReactElement {
  const subscribeToStore = useCallback(
    (listener: () => void) => runtime.store.subscribe(listener),
    [runtime],
  );
  const userSession = useSyncExternalStore(
    subscribeToStore,
    runtime.getUserSession,
  );

  return (
    <DependenciesContext value={runtime.dependencies}>
      <UserSessionContext value={userSession}>
        <StoreProvider store={runtime.store}>
          <QueryClientProvider client={runtime.queryClient}>
            <I18nextProvider i18n={runtime.i18n}>
              <PreferredThemeProvider>{children}</PreferredThemeProvider>
            </I18nextProvider>
          </QueryClientProvider>
        </StoreProvider>
      </UserSessionContext>
    </DependenciesContext>
  );
}
