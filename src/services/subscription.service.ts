import type { SubscriptionRequest } from '@corsia/domain';
import { where } from 'firebase/firestore';

import type { FirebaseConnection } from './firebaseConnection';
import { subscribeToQuery, type Subscription } from './subscriptions';

export interface SubscriptionService {
  subscribeToRequests: (userId: string) => Subscription<SubscriptionRequest[]>;
}

export function createSubscriptionService({
  firestore,
}: FirebaseConnection): SubscriptionService {
  return {
    subscribeToRequests: userId =>
      subscribeToQuery(
        firestore,
        'subscriptionRequests',
        where('userId', '==', userId),
      ),
  };
}
