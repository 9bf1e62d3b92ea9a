import type { transferOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';

export const transferFeature: Feature<typeof transferOperations> = {
  handlers: {},
};
