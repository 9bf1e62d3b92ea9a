import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import { ClubScreen } from './screens/ClubScreen';
import { PointsHistoryScreen } from './screens/PointsHistoryScreen';

export interface ClubParamList {
  PointsHistory: undefined;
}

export const clubRoutes: ModuleRoutes<ClubParamList> = {
  tab: {
    name: 'Club',
    getComponent: () => ClubScreen,
    icon: 'ribbon-outline',
    activeIcon: 'ribbon',
  },
  screens: [{ name: 'PointsHistory', getComponent: () => PointsHistoryScreen }],
};
