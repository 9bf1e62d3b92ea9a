import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import { SavedCardsScreen } from './screens/SavedCardsScreen';

export interface WalletParamList {
  SavedCards: undefined;
}

export const walletRoutes: ModuleRoutes<WalletParamList> = {
  screens: [{ name: 'SavedCards', getComponent: () => SavedCardsScreen }],
};
