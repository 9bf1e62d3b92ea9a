import { logger } from 'firebase-functions/logger';

import type { IdentityService } from './identityService';

/**
 * Leaves each check to an agent. The console's queue lists the pending `identityChecks` documents,
 * and `decideIdentityCheck` records the decision, so a check that is polled is always still pending.
 */
export function createAgentReviewService(): IdentityService {
  return {
    startVerification: check => {
      logger.info('identity check queued for an agent', { checkId: check.id });
      return Promise.resolve();
    },
    getStatus: () => Promise.resolve({ status: 'pending' }),
  };
}
