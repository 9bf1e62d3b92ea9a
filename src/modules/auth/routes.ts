import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import { SignInScreen } from './screens/SignInScreen';

export interface AuthParamList {
  SignIn: { nextScreen?: 'Checkout' } | undefined;
}

export const authRoutes: ModuleRoutes<AuthParamList> = {
  screens: [
    {
      name: 'SignIn',
      getComponent: () => SignInScreen,
      options: { animation: 'slide_from_bottom' },
    },
  ],
};
