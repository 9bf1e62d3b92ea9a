import type { ChatThread, ParsedInput } from '@corsia/domain';

import type { AgentContext } from '../core/context';
import { encodeChanges, requireData } from '../core/database';

export async function markThreadAnswered(
  { database }: AgentContext,
  { userId }: ParsedInput<'markThreadAnswered'>,
): Promise<null> {
  const reference = database.getReference('chatThreads', userId);
  if (requireData(await reference.get()).status === 'unanswered') {
    await reference.update(encodeChanges<ChatThread>({ status: 'answered' }));
  }
  return null;
}
