import type { ModuleRoutes } from '@/navigation/moduleRoutes';

export interface BookingsParamList {
  BookingOverview: { bookingId: string };
}

export const bookingsRoutes: ModuleRoutes<BookingsParamList> = {
  screens: [],
};
