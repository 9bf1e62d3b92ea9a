import type { accountOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';

export const accountFeature: Feature<typeof accountOperations> = {
  handlers: {},
};
