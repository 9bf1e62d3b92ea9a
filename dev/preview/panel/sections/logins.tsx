import type { ReactElement } from 'react';
import {
  LOGIN_DESCRIPTIONS,
  TEST_LOGINS,
  TEST_PASSWORD,
} from '../../../seed/logins';
import type { PanelSection } from '../panelSection';
import { useCustomerId, usePreview } from '../previewContext';

const { agent, ...customerLogins } = TEST_LOGINS;

function TestLogins(): ReactElement {
  const { restartApp } = usePreview();
  const customerId = useCustomerId();

  return (
    <>
      {Object.values(customerLogins).map(login => (
        <div key={login.id} className="row">
          <div>
            <strong>
              {login.firstName} {login.lastName}
            </strong>
            <p className="hint">{LOGIN_DESCRIPTIONS[login.id]}</p>
            <p className="hint">{login.email}</p>
          </div>
          {login.id === customerId ? (
            <span className="badge">Signed in</span>
          ) : (
            <button
              type="button"
              className="button"
              aria-label={`Sign in as ${login.firstName}`}
              onClick={() => restartApp(login.email)}
            >
              Sign in
            </button>
          )}
        </div>
      ))}
      <p className="hint">
        The console’s agent is <code>{agent.email}</code>. Every password is{' '}
        <code>{TEST_PASSWORD}</code>.
      </p>
    </>
  );
}

export const section: PanelSection = {
  title: 'Test logins',
  order: 10,
  Content: TestLogins,
};
