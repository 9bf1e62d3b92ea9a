import type { chatOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';

export const chatFeature: Feature<typeof chatOperations> = {
  handlers: {},
};
