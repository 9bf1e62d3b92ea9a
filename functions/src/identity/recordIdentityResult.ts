import {
  ApiError,
  type ChatCard,
  DAY_MS,
  getIdentityChanges,
  IDENTITY_PHOTO_RETENTION_DAYS,
  type IdentityCheck,
  type IdentityDecision,
  type IdentityResult,
  type StoredFile,
} from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { encodeChanges, requireData } from '../core/database';
import { notifyCustomer } from '../notifications/notifyCustomer';

function buildDecisionCard(decision: IdentityDecision): ChatCard {
  return decision.status === 'verified'
    ? { kind: 'identity_verified', licenceVerified: decision.licence !== null }
    : { kind: 'identity_rejected', reason: decision.reason };
}

/**
 * The one path of an agent's decision, the callback and the poll. Only a pending check can be decided,
 * and a customer has at most one, so a late or repeated result never overwrites a newer attempt.
 */
export async function recordIdentityResult(
  context: ServerContext,
  { checkId, decision }: IdentityResult,
): Promise<null> {
  const { clock, database } = context;
  const checkReference = database.getReference('identityChecks', checkId);

  const userId = await database.runTransaction(async transaction => {
    const check = requireData(await transaction.get(checkReference));
    if (check.status !== 'pending') {
      throw new ApiError(
        'identity_check_decided',
        `check ${checkId} is already ${check.status}`,
      );
    }
    const nowMs = clock.getNowMs();
    const photosExpireAt = nowMs + IDENTITY_PHOTO_RETENTION_DAYS * DAY_MS;
    for (const { fileId } of check.photos) {
      transaction.update(
        database.getReference('files', fileId),
        encodeChanges<StoredFile>({ expiresAt: photosExpireAt }),
      );
    }
    transaction.update(
      database.getReference('users', check.userId),
      encodeChanges(getIdentityChanges(check, decision, nowMs)),
    );
    transaction.update(
      checkReference,
      encodeChanges<IdentityCheck>({
        status: decision.status,
        rejectReason: decision.status === 'rejected' ? decision.reason : null,
        decidedAt: nowMs,
        photosExpireAt,
      }),
    );
    return check.userId;
  });

  await notifyCustomer(context, {
    id: `${checkId}-identity`,
    userId,
    card: buildDecisionCard(decision),
  });
  return null;
}
