import type { subscriptionOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';
import { answerSubscriptionRequest } from './answerSubscriptionRequest';
import { decideSubscriptionQuote } from './decideSubscriptionQuote';
import { submitSubscriptionRequest } from './submitSubscriptionRequest';

export const subscriptionFeature: Feature<typeof subscriptionOperations> = {
  handlers: {
    answerSubscriptionRequest,
    decideSubscriptionQuote,
    submitSubscriptionRequest,
  },
};
