import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  fetchEmails,
  findEmailCode,
  type InboxEmail,
} from '../../../stack/controlClient';
import type { PanelSection } from '../panelSection';

const INBOX_REFETCH_INTERVAL_MS = 1_000;

function EmailItem({ email }: { email: InboxEmail }): ReactElement {
  const code = findEmailCode(email);

  return (
    <details>
      <summary className="row">
        <span>
          <strong>{email.subject}</strong>
          <span className="hint">{email.recipients.join(', ')}</span>
        </span>
        {code && <span className="badge">{code}</span>}
      </summary>
      {email.html ? (
        <iframe
          title={email.subject}
          srcDoc={email.html}
          sandbox=""
          loading="lazy"
        />
      ) : (
        <pre>{email.text}</pre>
      )}
    </details>
  );
}

function Inbox(): ReactElement {
  const { data: emails = [], error } = useQuery({
    queryKey: ['emails'],
    queryFn: () => fetchEmails(),
    refetchInterval: INBOX_REFETCH_INTERVAL_MS,
  });

  if (error) {
    return (
      <p className="error">
        The inbox is unreachable. Check that npm run dev is running.
      </p>
    );
  }
  if (emails.length === 0) {
    return (
      <p className="hint">
        Sign-in codes and every other email from the server arrive here.
      </p>
    );
  }
  return (
    <div className="inbox">
      {emails.map(email => (
        <EmailItem key={email.id} email={email} />
      ))}
    </div>
  );
}

export const section: PanelSection = {
  title: 'Inbox',
  order: 25,
  Content: Inbox,
};
