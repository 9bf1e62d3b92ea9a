import type { ModuleRoutes } from '@/navigation/moduleRoutes';

export type ProfileParamList = object;

export const profileRoutes: ModuleRoutes<ProfileParamList> = {
  screens: [],
};
