import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { BrowserRouter } from 'react-router';
import { Toaster } from 'sonner';

import { CrashNotice } from './components/CrashNotice';
import { ConnectionContext } from './hooks/useConnection';
import { SessionGate } from './modules/auth/SessionGate';
import { ConsoleRoutes } from './navigation/ConsoleRoutes';
import type { FirebaseConnection } from './services/firebaseConnection';

interface AppProps {
  connection: FirebaseConnection;
  i18n: I18n;
}

function createQueryClient(): QueryClient {
  // Offline, an action fails at once instead of running later against a booking that has changed.
  return new QueryClient({
    defaultOptions: {
      mutations: { networkMode: 'always' },
      queries: { retry: 1 },
    },
  });
}

export function App({ connection, i18n }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  return (
    <ConnectionContext value={connection}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary fallback={<CrashNotice />}>
            <BrowserRouter>
              <SessionGate>
                {email => <ConsoleRoutes agentEmail={email} />}
              </SessionGate>
            </BrowserRouter>
          </ErrorBoundary>
          <Toaster
            theme="system"
            position="bottom-right"
            style={{ fontFamily: 'inherit' }}
          />
        </QueryClientProvider>
      </I18nextProvider>
    </ConnectionContext>
  );
}
