import type { healthOperations } from '@corsia/domain';

import { deleteDocuments } from './database';
import type { Feature } from './feature';

export const coreFeature: Feature<typeof healthOperations> = {
  handlers: { checkHealth: () => Promise.resolve(null) },
  jobs: {
    deleteExpiredRateLimits: {
      schedule: 'every 60 minutes',
      run: ({ clock, database }) =>
        deleteDocuments(
          database
            .getCollection('rateLimits')
            .where('expiresAt', '<=', new Date(clock.getNowMs())),
        ),
    },
  },
};
