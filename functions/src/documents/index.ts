import type { documentsOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';

export const documentsFeature: Feature<typeof documentsOperations> = {
  handlers: {},
};
