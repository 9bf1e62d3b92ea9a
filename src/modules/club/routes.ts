import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import { BookAgainScreen } from './screens/BookAgainScreen';
import { ClubScreen } from './screens/ClubScreen';
import { PointsHistoryScreen } from './screens/PointsHistoryScreen';

export interface ClubParamList {
  BookAgain: { bookingId: string };
  PointsHistory: undefined;
}

export const clubRoutes: ModuleRoutes<ClubParamList> = {
  tab: {
    name: 'Club',
    getComponent: () => ClubScreen,
    icon: 'ribbon-outline',
    activeIcon: 'ribbon',
  },
  screens: [
    { name: 'BookAgain', getComponent: () => BookAgainScreen },
    { name: 'PointsHistory', getComponent: () => PointsHistoryScreen },
  ],
};
