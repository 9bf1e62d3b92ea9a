import {
  DAY_MS,
  getUploadFileId,
  type OperationResult,
  type ParsedInput,
} from '@corsia/domain';

import type { CustomerContext } from '../core/context';
import { createIfAbsent } from '../core/createIfAbsent';
import { consumeHourlyLimit, type HourlyLimit } from '../core/rateLimit';

const UNATTACHED_UPLOAD_LIFETIME_MS = 2 * DAY_MS;
const UPLOAD_LIMIT: HourlyLimit = {
  name: 'uploadPhoto',
  maxRequestCount: 60,
  errorCode: 'too_many_uploads',
};

/** A repeated `requestId` keeps the first upload, which a document may already refer to. */
export async function uploadPhoto(
  context: CustomerContext,
  { requestId, purpose, base64 }: ParsedInput<'uploadPhoto'>,
): Promise<OperationResult<'uploadPhoto'>> {
  const { clock, database, user } = context;
  await consumeHourlyLimit(context, UPLOAD_LIMIT, user.id);

  const fileId = getUploadFileId(user.id, requestId);
  const nowMs = clock.getNowMs();
  await createIfAbsent(database.getReference('files', fileId), {
    id: fileId,
    userId: user.id,
    purpose,
    contentType: 'image/jpeg',
    bytes: Buffer.from(base64, 'base64'),
    createdAt: nowMs,
    expiresAt: nowMs + UNATTACHED_UPLOAD_LIFETIME_MS,
  });
  return { fileId };
}
