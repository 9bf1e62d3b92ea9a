import type { catalogueOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';

export const catalogueFeature: Feature<typeof catalogueOperations> = {
  handlers: {},
};
