import type { ModuleRoutes } from '@/navigation/moduleRoutes';

export interface TransferParamList {
  QuoteResult: { quoteId: string };
}

export const transferRoutes: ModuleRoutes<TransferParamList> = {
  screens: [],
};
