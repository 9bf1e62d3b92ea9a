import type { ModuleRoutes } from '@/navigation/moduleRoutes';

export interface SubscriptionParamList {
  SubscriptionRequests: undefined;
}

export const subscriptionRoutes: ModuleRoutes<SubscriptionParamList> = {
  screens: [],
};
