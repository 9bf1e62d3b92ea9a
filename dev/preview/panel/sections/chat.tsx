import { SECOND_MS } from '@corsia/domain';
import { useQuery } from '@tanstack/react-query';
import { where } from 'firebase/firestore';
import { type ReactElement, useState } from 'react';
import { callAsAgent, listAsAgent } from '../agentClient';
import { ActionButton } from '../components/ActionButton';
import type { PanelSection } from '../panelSection';
import { useCustomerId } from '../previewContext';

function ThreadControls({ userId }: { userId: string }): ReactElement {
  const [body, setBody] = useState('');
  const { data: threads } = useQuery({
    queryKey: ['chatThread', userId],
    queryFn: () => listAsAgent('chatThreads', where('userId', '==', userId)),
    refetchInterval: 3 * SECOND_MS,
  });
  const unreadCount = threads?.[0]?.agentUnreadCount ?? 0;

  async function sendReply(): Promise<void> {
    await callAsAgent('replyToCustomer', {
      requestId: crypto.randomUUID(),
      userId,
      body,
    });
    setBody('');
  }

  return (
    <>
      <p className="hint">Unread messages from the customer: {unreadCount}</p>
      <input
        aria-label="Agent's reply"
        placeholder="Agent's reply"
        value={body}
        onChange={event => setBody(event.target.value)}
      />
      <div className="actions">
        <ActionButton
          label="Send reply"
          isDisabled={body.trim() === ''}
          onPress={sendReply}
        />
        <ActionButton
          label="Mark as read"
          isDisabled={unreadCount === 0}
          onPress={() => callAsAgent('markThreadRead', { userId })}
        />
      </div>
    </>
  );
}

function ChatControls(): ReactElement {
  const userId = useCustomerId();
  return userId ? (
    <ThreadControls userId={userId} />
  ) : (
    <p className="hint">Sign in on the phone to answer its chat.</p>
  );
}

export const section: PanelSection = {
  title: 'Chat',
  order: 45,
  Content: ChatControls,
};
