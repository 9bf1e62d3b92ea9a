import type { ModuleRoutes } from '@/navigation/moduleRoutes';

export type HomeParamList = object;

export const homeRoutes: ModuleRoutes<HomeParamList> = {
  screens: [],
};
