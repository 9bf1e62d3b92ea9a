import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import { HomeScreen } from './screens/HomeScreen';

export type HomeParamList = object;

export const homeRoutes: ModuleRoutes<HomeParamList> = {
  tab: {
    name: 'Home',
    icon: 'home-outline',
    activeIcon: 'home',
    getComponent: () => HomeScreen,
  },
  screens: [],
};
