import type { ModuleRoutes } from '@/navigation/moduleRoutes';

export interface IdentityParamList {
  Identity: { nextScreen?: 'Checkout' } | undefined;
}

export const identityRoutes: ModuleRoutes<IdentityParamList> = {
  screens: [],
};
