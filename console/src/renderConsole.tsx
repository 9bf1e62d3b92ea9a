import '@fontsource-variable/inter/index.css';
import './theme/tokens.css';
import './theme/base.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from './App';
import { createI18n } from './i18n/createI18n';
import type { FirebaseConnection } from './services/firebaseConnection';

/** A failure of `connect`, such as a missing setting, is shown in place of the console. */
export function renderConsole(connect: () => FirebaseConnection): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error('index.html has no element with id "root"');
  }
  const root = createRoot(rootElement);
  try {
    root.render(
      <StrictMode>
        <App connection={connect()} i18n={createI18n()} />
      </StrictMode>,
    );
  } catch (error) {
    root.render(<pre role="alert">{String(error)}</pre>);
    throw error;
  }
}
