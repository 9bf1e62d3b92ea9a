import type { SubscriptionRequest } from '@corsia/domain';
import { limit, orderBy, where } from 'firebase/firestore';

import type { FirebaseConnection } from './firebaseConnection';
import { subscribeToQuery, type Subscription } from './subscriptions';

export interface SubscriptionService {
  /** Newest first. */
  subscribeToRequests: (
    userId: string,
    maxCount: number,
  ) => Subscription<SubscriptionRequest[]>;
}

export function createSubscriptionService({
  firestore,
}: FirebaseConnection): SubscriptionService {
  return {
    subscribeToRequests: (userId, maxCount) =>
      subscribeToQuery(
        firestore,
        'subscriptionRequests',
        where('userId', '==', userId),
        orderBy('createdAt', 'desc'),
        limit(maxCount),
      ),
  };
}
