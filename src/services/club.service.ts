import type { PointsEntry, Reward, Voucher } from '@corsia/domain';
import { limit, orderBy, where } from 'firebase/firestore';

import type { FirebaseConnection } from './firebaseConnection';
import { subscribeToQuery, type Subscription } from './subscriptions';

export interface ClubService {
  subscribeToActiveRewards: () => Subscription<Reward[]>;
  subscribeToAvailableVouchers: (userId: string) => Subscription<Voucher[]>;
  /** Newest first. */
  subscribeToPointsEntries: (
    userId: string,
    maxCount: number,
  ) => Subscription<PointsEntry[]>;
}

export function createClubService({
  firestore,
}: FirebaseConnection): ClubService {
  return {
    subscribeToActiveRewards: () =>
      subscribeToQuery(firestore, 'rewards', where('active', '==', true)),
    subscribeToAvailableVouchers: userId =>
      subscribeToQuery(
        firestore,
        'vouchers',
        where('userId', '==', userId),
        where('bookingId', '==', null),
      ),
    subscribeToPointsEntries: (userId, maxCount) =>
      subscribeToQuery(
        firestore,
        'pointsEntries',
        where('userId', '==', userId),
        orderBy('createdAt', 'desc'),
        limit(maxCount),
      ),
  };
}
