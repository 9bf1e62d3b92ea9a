import type { filesOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';

export const filesFeature: Feature<typeof filesOperations> = {
  handlers: {},
};
