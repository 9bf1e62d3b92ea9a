import type { ModuleRoutes } from '@/navigation/moduleRoutes';

export type ClubParamList = object;

export const clubRoutes: ModuleRoutes<ClubParamList> = {
  screens: [],
};
