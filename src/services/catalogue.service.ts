import type { Branch, Vehicle } from '@corsia/domain';
import { orderBy } from 'firebase/firestore';

import type { FirebaseConnection } from './firebaseConnection';
import { subscribeToQuery, type Subscription } from './subscriptions';

export interface CatalogueService {
  subscribeToBranches: () => Subscription<Branch[]>;
  subscribeToVehicles: () => Subscription<Vehicle[]>;
}

export function createCatalogueService({
  firestore,
}: FirebaseConnection): CatalogueService {
  return {
    subscribeToBranches: () =>
      subscribeToQuery(firestore, 'branches', orderBy('name')),
    subscribeToVehicles: () =>
      subscribeToQuery(firestore, 'vehicles', orderBy('dailyRateCents')),
  };
}
