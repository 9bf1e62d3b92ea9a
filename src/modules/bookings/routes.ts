import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import { BookingListScreen } from './screens/BookingListScreen';
import { BookingOverviewScreen } from './screens/BookingOverviewScreen';

export interface BookingsParamList {
  BookingOverview: { bookingId: string };
}

export const bookingsRoutes: ModuleRoutes<BookingsParamList> = {
  tab: {
    name: 'Bookings',
    getComponent: () => BookingListScreen,
    icon: 'calendar-outline',
    activeIcon: 'calendar',
  },
  screens: [
    { name: 'BookingOverview', getComponent: () => BookingOverviewScreen },
  ],
};
