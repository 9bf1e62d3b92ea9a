import type { identityOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';
import { receiveIdentityResult } from './receiveIdentityResult';
import { pollIdentityChecks } from './pollIdentityChecks';
import { recordIdentityResult } from './recordIdentityResult';
import { submitIdentityCheck } from './submitIdentityCheck';

export const identityFeature: Feature<typeof identityOperations> = {
  handlers: { decideIdentityCheck: recordIdentityResult, submitIdentityCheck },
  endpoints: { identityCallback: receiveIdentityResult },
  jobs: {
    pollIdentityChecks: {
      schedule: 'every 15 minutes',
      run: pollIdentityChecks,
    },
  },
};
