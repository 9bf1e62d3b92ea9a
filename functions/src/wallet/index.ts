import type { walletOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';

export const walletFeature: Feature<typeof walletOperations> = {
  handlers: {},
};
