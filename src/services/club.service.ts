import type { Voucher } from '@corsia/domain';
import { where } from 'firebase/firestore';

import type { FirebaseConnection } from './firebaseConnection';
import { subscribeToQuery, type Subscription } from './subscriptions';

export interface ClubService {
  subscribeToAvailableVouchers: (userId: string) => Subscription<Voucher[]>;
}

export function createClubService({
  firestore,
}: FirebaseConnection): ClubService {
  return {
    subscribeToAvailableVouchers: userId =>
      subscribeToQuery(
        firestore,
        'vouchers',
        where('userId', '==', userId),
        where('bookingId', '==', null),
      ),
  };
}
