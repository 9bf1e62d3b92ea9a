import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import { HomeScreen } from './screens/HomeScreen';

export const homeRoutes: ModuleRoutes = {
  tab: {
    name: 'Home',
    icon: 'home-outline',
    activeIcon: 'home',
    getComponent: () => HomeScreen,
  },
  screens: [],
};
