import type { ModuleRoutes } from '@/navigation/moduleRoutes';

export type ChatParamList = object;

export const chatRoutes: ModuleRoutes<ChatParamList> = {
  screens: [],
};
