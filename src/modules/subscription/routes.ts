import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import { SubscriptionRequestsScreen } from './screens/SubscriptionRequestsScreen';

export interface SubscriptionParamList {
  SubscriptionRequests: undefined;
}

export const subscriptionRoutes: ModuleRoutes<SubscriptionParamList> = {
  screens: [
    {
      name: 'SubscriptionRequests',
      getComponent: () => SubscriptionRequestsScreen,
    },
  ],
};
