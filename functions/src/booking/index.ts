import type { bookingOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';

export const bookingFeature: Feature<typeof bookingOperations> = {
  handlers: {},
};
