import type { Voucher } from '@corsia/domain';
import { where } from 'firebase/firestore';

import type { FirebaseConnection } from './firebaseConnection';
import { subscribeToQuery, type Subscription } from './subscriptions';

export interface ClubService {
  subscribeToVouchers: (userId: string) => Subscription<Voucher[]>;
}

export function createClubService({
  firestore,
}: FirebaseConnection): ClubService {
  return {
    subscribeToVouchers: userId =>
      subscribeToQuery(firestore, 'vouchers', where('userId', '==', userId)),
  };
}
