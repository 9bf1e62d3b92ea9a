import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import { IdentityScreen } from './screens/IdentityScreen';

export interface IdentityParamList {
  Identity: { nextScreen?: 'Checkout' } | undefined;
}

export const identityRoutes: ModuleRoutes<IdentityParamList> = {
  screens: [{ name: 'Identity', getComponent: () => IdentityScreen }],
};
