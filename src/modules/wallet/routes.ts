import type { ModuleRoutes } from '@/navigation/moduleRoutes';

export interface WalletParamList {
  SavedCards: undefined;
}

export const walletRoutes: ModuleRoutes<WalletParamList> = {
  screens: [],
};
