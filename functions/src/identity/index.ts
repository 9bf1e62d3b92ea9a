import type { identityOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';

export const identityFeature: Feature<typeof identityOperations> = {
  handlers: {},
};
