import type { subscriptionOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';

export const subscriptionFeature: Feature<typeof subscriptionOperations> = {
  handlers: {},
};
