import type { ModuleRoutes } from '@/navigation/moduleRoutes';

export interface AuthParamList {
  SignIn: { nextScreen?: 'Checkout' } | undefined;
}

export const authRoutes: ModuleRoutes<AuthParamList> = {
  screens: [],
};
