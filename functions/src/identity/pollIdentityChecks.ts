import type { IdentityCheck } from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { processEachDocument } from '../core/processEach';
import { recordIdentityResult } from './recordIdentityResult';

async function pollCheck(
  context: ServerContext,
  check: IdentityCheck,
): Promise<void> {
  const verification = await context.identityService.getStatus(check.id);
  if (verification.status === 'not_started') {
    await context.identityService.startVerification(check);
  } else if (verification.status !== 'pending') {
    await recordIdentityResult(context, {
      checkId: check.id,
      decision: verification,
    });
  }
}

/** Recovers the checks whose start or whose callback was lost. */
export async function pollIdentityChecks(
  context: ServerContext,
): Promise<void> {
  const pendingChecks = context.database
    .getCollection('identityChecks')
    .where('status', '==', 'pending')
    .orderBy('createdAt');
  await processEachDocument('pollIdentityChecks', pendingChecks, check =>
    pollCheck(context, check),
  );
}
