import type { clubOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';
import { redeemReward } from './redeemReward';
import { validateDiscountCode } from './validateDiscountCode';

export const clubFeature: Feature<typeof clubOperations> = {
  handlers: { redeemReward, validateDiscountCode },
};
