import type { ParsedInput } from '@corsia/domain';

import type { AgentContext } from '../core/context';
import { requireData } from '../core/database';
import { saveFile } from '../files/saveFile';
import { markMessagesRead } from './markMessagesRead';
import { postAgentMessage } from './postAgentMessage';

export async function replyToCustomer(
  context: AgentContext,
  { requestId, userId, body, photoBase64 }: ParsedInput<'replyToCustomer'>,
): Promise<null> {
  const { database } = context;
  requireData(await database.getReference('users', userId).get());

  const id = `reply-${requestId}`;
  if (photoBase64) {
    await saveFile(context, {
      id,
      userId,
      purpose: 'chat_photo',
      contentType: 'image/jpeg',
      bytes: Buffer.from(photoBase64, 'base64'),
    });
  }
  await markMessagesRead(database, userId, 'user');
  await postAgentMessage(database, {
    id,
    userId,
    body,
    imageFileId: photoBase64 ? id : null,
  });
  return null;
}
