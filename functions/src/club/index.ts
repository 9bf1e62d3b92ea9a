import type { clubOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';

export const clubFeature: Feature<typeof clubOperations> = {
  handlers: {},
};
