import type { filesOperations } from '@corsia/domain';

import { deleteDocuments } from '../core/database';
import type { Feature } from '../core/feature';
import { downloadFile } from './downloadFile';
import { uploadPhoto } from './uploadPhoto';

export const filesFeature: Feature<typeof filesOperations> = {
  handlers: { uploadPhoto },
  endpoints: { downloadFile },
  jobs: {
    deleteExpiredFiles: {
      schedule: 'every day 03:30',
      run: ({ clock, database }) =>
        deleteDocuments(
          database
            .getCollection('files')
            .where('expiresAt', '<=', new Date(clock.getNowMs())),
        ),
    },
  },
};
